import { useId, useRef } from 'react';
import SignaturePad from '../device/SignaturePad';

const DrawingBox = ({ texts, error, onChange }) => {
  const padRef = useRef(null);
  const messageId = useId();

  return (
    <div>
      <div
        className="pad"
        role="img"
        aria-labelledby={messageId}
        tabIndex={-1}
        data-invalid={Boolean(error)}
      >
        <SignaturePad ref={padRef} onChange={onChange} />
      </div>
      <div className="pad-footer">
        <div id={messageId}>
          {error && <p className="error">{error}</p>}
          <p className="hint">{texts.drawHint}</p>
        </div>
        <button
          type="button"
          className="button plain"
          onClick={() => padRef.current.clear()}
        >
          {texts.clear}
        </button>
      </div>
    </div>
  );
};

export default DrawingBox;

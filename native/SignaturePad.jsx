import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { palette } from '../src/styles/theme';

const CANVAS_ONLY_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

const SignaturePad = ({ ref, onChange }) => {
  const canvasRef = useRef(null);
  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current.clearSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      // Keeps an enclosing ScrollView from taking the stroke on Android.
      nestedScrollEnabled
      penColor={palette.ink}
      webStyle={CANVAS_ONLY_CSS}
      onEnd={() => canvasRef.current.readSignature()}
      onOK={onChange}
      onEmpty={() => onChange(null)}
      onClear={() => onChange(null)}
    />
  );
};

export default SignaturePad;

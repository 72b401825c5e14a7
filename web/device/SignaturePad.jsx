import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { palette } from '../../src/styles/theme';

// Fixed, so that the PNG's size doesn't depend on the screen's density.
const PIXEL_RATIO = 2;

function resizeCanvas(canvas) {
  canvas.width = canvas.offsetWidth * PIXEL_RATIO;
  canvas.height = canvas.offsetHeight * PIXEL_RATIO;
  canvas.getContext('2d').scale(PIXEL_RATIO, PIXEL_RATIO);
}

const SignaturePad = ({ ref, onChange }) => {
  const canvasRef = useRef(null);
  const padRef = useRef(null);
  const reportSignature = useEffectEvent(pad => onChange(pad.toDataURL()));

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current.clear();
      onChange(null);
    },
  }));

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = new Pad(canvas, { penColor: palette.ink });
    pad.addEventListener('endStroke', () => reportSignature(pad));
    padRef.current = pad;
    const resizeObserver = new ResizeObserver(() => {
      resizeCanvas(canvas);
      pad.redraw();
    });
    resizeObserver.observe(canvas);
    return () => {
      resizeObserver.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={canvasRef} style={canvasStyle} />;
};

const canvasStyle = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
};

export default SignaturePad;

import { type CSSProperties, useEffect, useEffectEvent, useRef, useState } from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { CameraViewProps } from '../../../src/shared/services/AppServices';
import { readControls, subscribeToControls } from '../deviceControls';

const FRAME_INTERVAL_MS = 100;

prepareZXingModule({ overrides: { locateFile: () => zxingWasmUrl } });

const decodeFrame = async (source: HTMLImageElement | HTMLVideoElement): Promise<string[]> => {
  // An image that is loading, or a video that has no frame yet, cannot be captured.
  const bitmap = await createImageBitmap(source).catch(() => null);
  const context = bitmap && new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (!bitmap || !context) {
    return [];
  }
  context.drawImage(bitmap, 0, 0);
  const results = await readBarcodes(context.getImageData(0, 0, bitmap.width, bitmap.height), {
    formats: ['EAN13', 'DataMatrix', 'Code128'],
    // A phone's decoder also returns the element string without parentheses.
    textMode: 'Plain',
  });
  return results.map(result => result.text);
};

/** Shows the webcam, or the picture chosen in the panel, and decodes its pixels. */
export const BrowserCameraView = (props: CameraViewProps) => {
  const { isActive, isTorchOn } = props;
  const [{ camera, imageUrl }, setControls] = useState(readControls);
  const imageRef = useRef<HTMLImageElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(props.onCodeRead);
  const reportReady = useEffectEvent(props.onReady);
  const reportUnavailable = useEffectEvent(props.onUnavailable);

  useEffect(() => subscribeToControls(() => setControls(readControls())), []);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    if (camera === 'missing') {
      return reportUnavailable();
    }
    reportReady({ hasTorch: true });
    const intervalId = setInterval(async () => {
      const source = videoRef.current ?? imageRef.current;
      for (const rawValue of source ? await decodeFrame(source) : []) {
        reportCode(rawValue);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isActive, camera]);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return;
    }
    const stream = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
    const attachedStream = stream.then(
      mediaStream => (video.srcObject = mediaStream),
      () => reportUnavailable(),
    );
    return () => {
      attachedStream.then(mediaStream => mediaStream?.getTracks().forEach(track => track.stop()));
    };
  }, [isActive, camera]);

  const filter = isTorchOn ? 'brightness(1.15)' : 'none';
  if (camera === 'webcam') {
    return <video ref={videoRef} autoPlay muted playsInline style={{ ...videoStyle, filter }} />;
  }
  return imageUrl && <img ref={imageRef} src={imageUrl} alt="" style={{ ...imageStyle, filter }} />;
};

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const imageStyle: CSSProperties = {
  position: 'absolute',
  left: '50%',
  top: '45%',
  width: 250,
  transform: 'translate(-50%, -50%) rotate(-4deg)',
};

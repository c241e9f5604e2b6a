import type { CameraPreviewProps, CameraService } from '@finish-tally/frontend/src/services/deviceInterfaces';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { isControlOn } from './previewDevice';

const SAMPLE_LINES = [
  ' MIDTOWN PAINT SUPPLY',
  '',
  'INT SATIN 1GAL   52.98',
  '9IN COVER 3PK    14.47',
  'TAPE 1.41IN      11.03',
  'SUBTOTAL         78.48',
  'TAX               5.89',
  'TOTAL            84.37',
];

function drawSampleReceipt(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');

  context.fillStyle = '#5a4a3c';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.rotate(-0.03);
  context.fillStyle = '#fbfaf4';
  context.fillRect(160, 260, 550, 720);
  context.fillStyle = '#222222';
  context.font = '36px monospace';
  SAMPLE_LINES.forEach((line, index) => context.fillText(line, 195, 370 + index * 70));
  return canvas.toDataURL('image/jpeg');
}

/** "Photographs" the image that was chosen in the preview's controls, or a drawn receipt. */
function Preview({ ref, style, onReady }: CameraPreviewProps): ReactElement {
  const [uri] = useState(() => localStorage.getItem('preview:photoUrl') ?? drawSampleReceipt());
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(uri) }));
  return (
    <View style={style}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} onLoad={onReady} />
    </View>
  );
}

export const previewCamera: CameraService = {
  requestPermission: () => Promise.resolve(!isControlOn('denyCamera')),
  Preview,
};

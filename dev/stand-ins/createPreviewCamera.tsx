import { useEffect, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { CameraPreviewProps, CameraService } from '@/services/services';
import type { PreviewOptions } from '../readPreviewOptions';

function RoomIllustration(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 358 256" preserveAspectRatio="xMidYMid slice">
      <Rect width={358} height={256} fill="#69727E" />
      <Path d="M0 196h358v60H0z" fill="#565D68" />
      <Path d="M32 52h74v92H32z" fill="#7F8996" />
      <Path d="M69 52v92M32 98h74" stroke="#69727E" strokeWidth={4} />
      <Path d="M358 150h-74q-12 0-12 12v46h86z" fill="#4C535D" />
      <Ellipse cx={199} cy={240} rx={40} ry={7} fill="#474D57" />
      <G fill="none" stroke="#22262D" strokeLinecap="round" strokeLinejoin="round" strokeWidth={11}>
        <Path d="M186 108l-17-22-9-28M212 108l17-22 9-28M190 154l-7 30 2 34M208 154l7 30-2 34" />
        <Path d="M185 106h28l-2 46h-24z" fill="#22262D" />
      </G>
      <Circle cx={199} cy={82} r={15} fill="#22262D" />
    </Svg>
  );
}

function BrokenPreview({ onError }: CameraPreviewProps): null {
  useEffect(onError, [onError]);
  return null;
}

export function createPreviewCamera(answer: PreviewOptions['camera']): CameraService {
  return {
    requestPermission: () => Promise.resolve(answer !== 'denied'),
    openSystemSettings: () => {
      alert('On a phone, this opens the system settings for Jumpset.');
    },
    Preview: answer === 'broken' ? BrokenPreview : RoomIllustration,
  };
}

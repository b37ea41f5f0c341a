import { useRef } from 'react';
import type Svg from 'react-native-svg';
import { useDevice } from '../context/ServicesContext';
import { PlainProblem } from '../lib/messages';

/** A ref for an Svg on screen, and the action that hands it to the share sheet as a PNG. */
export function useSvgPicture(fileName: string) {
  const { sharing } = useDevice();
  const svgRef = useRef<Svg>(null);

  async function share() {
    // No size is asked for: iOS draws at the view's own size whatever the canvas, and would pad it.
    const png = await new Promise<string | undefined>(resolve =>
      svgRef.current ? svgRef.current.toDataURL(resolve) : resolve(undefined),
    );
    if (!png) throw new PlainProblem('The picture couldn’t be made. Please try again.');
    await sharing.sharePicture(png, fileName);
  }
  return [svgRef, share] as const;
}

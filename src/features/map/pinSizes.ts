/** The diameter of a pin's coloured disc in points. Run `npm run generate:images` after a change. */
export const PIN_DIAMETERS = { small: 17, large: 27, selected: 40 } as const;

export type PinSize = keyof typeof PIN_DIAMETERS;

const LARGE_PIN_MIN_ZOOM = 11.25;

export function getPinSize(zoom: number): PinSize {
  return zoom < LARGE_PIN_MIN_ZOOM ? 'small' : 'large';
}

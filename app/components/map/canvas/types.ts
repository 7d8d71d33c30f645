import type {Address, Box, Point} from '@city/contract';
import type {DrawnPin} from '../model/marks';

/** What the phone's map and the browser's both do. */
export type CanvasProps = {
  /** The map goes to each new one, and marks it. With none it shows the whole city. */
  focus?: {address: Address};
  pins: DrawnPin[];
  onViewChange(view: Box): void;
  /** With a pin's own point if the tap was on one. */
  onTap(point: Point): void;
  onOpenAddress(address: Address): void;
};

// A picture over the whole view. Pinch, double tap or the wheel zooms it, and dragging moves it.
import { create } from './elements';
import { send } from './send';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Point {
  x: number;
  y: number;
}

let dialog: HTMLDialogElement | undefined;

export function enlargePicture({ src, alt }: HTMLImageElement): void {
  const image = create('img', { src, alt, draggable: false });
  const close = create('button', { ariaLabel: 'Close picture', onclick: closePicture }, '×');
  const opened = create('dialog', { ariaLabel: alt || 'Picture' }, image, close);
  opened.onclose = () => {
    opened.remove();
    send({ type: 'picture-enlarged', isOpen: false });
  };
  makeZoomable(opened, image);
  document.body.append(opened);
  opened.showModal();
  dialog = opened;
  send({ type: 'picture-enlarged', isOpen: true });
}

export function closePicture(): void {
  dialog?.close();
}

function makeZoomable(surface: HTMLElement, image: HTMLImageElement): void {
  const fingers = new Map<number, Point>();
  const view = { x: 0, y: 0, scale: 1 };

  /** Scales by `factor`, and carries the part of the picture under `from` to `to`. */
  function move(from: Point, to: Point, factor: number): void {
    const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * factor));
    const along = (axis: 'x' | 'y', viewSize: number, imageSize: number): number => {
      const wanted =
        to[axis] - viewSize / 2 - ((from[axis] - viewSize / 2 - view[axis]) * scale) / view.scale;
      const limit = Math.max(0, (imageSize * scale - viewSize) / 2);
      return Math.min(limit, Math.max(-limit, wanted));
    };
    Object.assign(view, {
      x: along('x', innerWidth, image.offsetWidth),
      y: along('y', innerHeight, image.offsetHeight),
      scale,
    });
    image.style.transform = `translate(${view.x}px, ${view.y}px) scale(${scale})`;
  }

  surface.onpointerdown = ({ pointerId, x, y }) => fingers.set(pointerId, { x, y });
  surface.onpointerup = surface.onpointercancel = ({ pointerId }) => fingers.delete(pointerId);
  surface.onpointermove = ({ pointerId, x, y }) => {
    const from = fingers.get(pointerId);
    if (!from) return;
    const to = { x, y };
    const other = [...fingers.values()].find((finger) => finger !== from);
    fingers.set(pointerId, to);
    // The other finger is the point that stays, so the picture scales around it.
    if (other) move(other, other, distance(to, other) / Math.max(1, distance(from, other)));
    else move(from, to, 1);
  };
  surface.ondblclick = (event) => move(event, event, view.scale > 1 ? 0 : DOUBLE_TAP_SCALE);
  surface.onwheel = (event) => {
    event.preventDefault();
    move(event, event, Math.exp(-event.deltaY / 300));
  };
  surface.onclick = ({ target }) => {
    if (target === surface && view.scale === 1) closePicture();
  };
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

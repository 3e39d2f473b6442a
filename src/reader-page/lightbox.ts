// A picture over the whole view. Pinch, double tap or the wheel zooms it, and dragging moves it.
import { FITTED, moveZoom, type Point } from '../ui/zoom';
import { create } from './elements';
import { send } from './send';

const DOUBLE_TAP_SCALE = 2.5;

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
  let zoom = FITTED;

  function move(from: Point, to: Point, factor: number): void {
    const frame = { width: innerWidth, height: innerHeight };
    const picture = { width: image.offsetWidth, height: image.offsetHeight };
    zoom = moveZoom(zoom, factor, fromMiddle(from), fromMiddle(to), frame, picture);
    image.style.transform = `translate(${zoom.x}px, ${zoom.y}px) scale(${zoom.scale})`;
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
  surface.ondblclick = (event) => move(event, event, zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE);
  surface.onwheel = (event) => {
    event.preventDefault();
    move(event, event, Math.exp(-event.deltaY / 300));
  };
  surface.onclick = ({ target }) => {
    if (target === surface && zoom.scale === 1) closePicture();
  };
}

function fromMiddle({ x, y }: Point): Point {
  return { x: x - innerWidth / 2, y: y - innerHeight / 2 };
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Runs in the visitor's browser, which resolves only relative imports. */
import { drawScene } from '../../../core/globe/drawScene.js';
import { createSceneBuilder } from '../../../core/globe/scene.js';
import {
  ROTATION_DEGREES_PER_SECOND,
  dragView,
  getInitialView,
  zoomView,
} from '../../../core/globe/view.js';

const ZOOM_STEP = 1.5;
const LINK_CHECK_INTERVAL_MS = 45_000;
const DEFAULT_FONT_SIZE = 16;
const KEY_OFFSETS = {
  ArrowLeft: { x: -24, y: 0 },
  ArrowRight: { x: 24, y: 0 },
  ArrowUp: { x: 0, y: -24 },
  ArrowDown: { x: 0, y: 24 },
};

const canvas = document.querySelector('canvas');
const context = canvas.getContext('2d');
const events = JSON.parse(canvas.dataset.events);
const { fontFamily } = getComputedStyle(canvas);
const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
const pointers = new Map();

let view = getInitialView(events);
let buildScene = createSceneBuilder(events, canvas.clientWidth, { textScale });
let isRotating = !matchMedia('(prefers-reduced-motion: reduce)').matches;

function drawFrame() {
  const scene = buildScene(view);
  const scale = canvas.width / scene.size;
  context.resetTransform();
  context.clearRect(0, 0, canvas.width, canvas.height);
  context.setTransform(scale, 0, 0, scale, canvas.width / 2, canvas.height / 2);
  drawScene(context, scene, { Path2D, fontFamily });
}

/** Any input from the visitor ends the automatic rotation. */
function showView(nextView) {
  isRotating = false;
  view = nextView;
  drawFrame();
}

function resizeCanvas() {
  canvas.width = canvas.height = Math.round(canvas.clientWidth * devicePixelRatio);
  buildScene = createSceneBuilder(events, canvas.clientWidth, { textScale });
  drawFrame();
}

function scheduleRotation(previousTime) {
  requestAnimationFrame((time) => {
    if (!isRotating) return;
    view = {
      ...view,
      lng: view.lng - (ROTATION_DEGREES_PER_SECOND * (time - previousTime)) / 1000,
    };
    drawFrame();
    scheduleRotation(time);
  });
}

function handlePointerDown({ pointerId, x, y }) {
  isRotating = false;
  canvas.setPointerCapture(pointerId);
  pointers.set(pointerId, { x, y });
}

function handlePointerMove({ pointerId, x, y }) {
  const previous = pointers.get(pointerId);
  if (!previous) return;
  const other = [...pointers.values()].find((pointer) => pointer !== previous);
  pointers.set(pointerId, { x, y });
  if (other) {
    const getDistance = (point) => Math.hypot(point.x - other.x, point.y - other.y) || 1;
    showView(zoomView(view, getDistance({ x, y }) / getDistance(previous)));
  } else {
    showView(dragView(view, { x: x - previous.x, y: y - previous.y }, canvas.clientWidth));
  }
}

function handleKeyDown(event) {
  const offset = KEY_OFFSETS[event.key];
  if (!offset) return;
  event.preventDefault();
  showView(dragView(view, offset, canvas.clientWidth));
}

function focusEvent({ lng, lat }) {
  showView({ lng, lat, zoom: 2 });
  canvas.scrollIntoView({ block: 'nearest' });
}

/** Reloads the page once its link is revoked or expired. A failed request waits for the next check. */
async function checkLink() {
  if (document.hidden) return;
  const response = await fetch(`${location.pathname}/status`).catch(() => null);
  if (response?.status === 404) location.reload();
}

canvas.addEventListener('pointerdown', handlePointerDown);
canvas.addEventListener('pointermove', handlePointerMove);
canvas.addEventListener('lostpointercapture', ({ pointerId }) => pointers.delete(pointerId));
canvas.addEventListener('keydown', handleKeyDown);
document
  .querySelector('#zoom-in')
  .addEventListener('click', () => showView(zoomView(view, ZOOM_STEP)));
document
  .querySelector('#zoom-out')
  .addEventListener('click', () => showView(zoomView(view, 1 / ZOOM_STEP)));
document.querySelectorAll('.event').forEach((button, index) => {
  button.addEventListener('click', () => focusEvent(events[index]));
});
document.addEventListener('visibilitychange', checkLink);
setInterval(checkLink, LINK_CHECK_INTERVAL_MS);
document.fonts.addEventListener('loadingdone', drawFrame);
new ResizeObserver(resizeCanvas).observe(canvas);
scheduleRotation(performance.now());

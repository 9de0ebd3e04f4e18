// What the fake camera shows in screenshots, as JPEG bytes.
import { createCanvas, loadImage } from '@napi-rs/canvas';

const WIDTH = 900;
const HEIGHT = 1280;

function renderPhoto(backgroundColor, drawSubject) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(WIDTH / 2, HEIGHT / 2);
  drawSubject(context);
  return canvas.encode('jpeg');
}

function fillEllipse(context, color, centerY, radiusX, radiusY) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(0, centerY, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export async function renderDeskPhoto(pageJpeg) {
  const pageImage = await loadImage(pageJpeg);
  return renderPhoto('#4A3F35', (context) => {
    // This places the page inside the capture screen's edge guide.
    context.rotate(-0.02);
    context.scale(0.59, 0.59);
    context.imageSmoothingQuality = 'high';
    context.drawImage(pageImage, -pageImage.width / 2, -pageImage.height / 2);
  });
}

export function renderPortrait() {
  return renderPhoto('#ECE7DA', (context) => {
    fillEllipse(context, '#8A5A33', -60, 260, 330);
    fillEllipse(context, '#3A5480', 660, 440, 420);
    fillEllipse(context, '#DDAF8C', 190, 85, 130);
    fillEllipse(context, '#EBC3A3', -40, 190, 240);
  });
}

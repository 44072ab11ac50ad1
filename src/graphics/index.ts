export { createGraphicsService } from './graphics.service';
export { runDrawing, type Order } from './run-drawing';
export { createStudio, type Studio, type Weight } from './studio';
export { getUprightSize } from './orientation';
export { stampFile } from './stamp-file';

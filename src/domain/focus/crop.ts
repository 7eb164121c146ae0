export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

export interface Size {
  width: number;
  height: number;
}

export interface CropRect extends Size {
  originX: number;
  originY: number;
}

/** The centre is in image pixels. At zoom 1 the crop is the largest that fits the image. */
export interface CropPosition {
  centerX: number;
  centerY: number;
  zoom: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function getCropSize(image: Size, aspectRatio: number, zoom: number): Size {
  const width = Math.min(image.width, image.height * aspectRatio) / zoom;
  return { width, height: width / aspectRatio };
}

/** The nearest position whose crop lies inside the image. */
export function clampCropPosition(image: Size, aspectRatio: number, position: CropPosition): CropPosition {
  const zoom = clamp(position.zoom, MIN_ZOOM, MAX_ZOOM);
  const { width, height } = getCropSize(image, aspectRatio, zoom);
  return {
    zoom,
    centerX: clamp(position.centerX, width / 2, image.width - width / 2),
    centerY: clamp(position.centerY, height / 2, image.height - height / 2),
  };
}

/** Whole pixels inside the image, because the native cropper rejects anything else. */
export function getCropRect(image: Size, aspectRatio: number, position: CropPosition): CropRect {
  const size = getCropSize(image, aspectRatio, position.zoom);
  const width = clamp(Math.round(size.width), 1, image.width);
  const height = clamp(Math.round(size.height), 1, image.height);
  return {
    originX: clamp(Math.round(position.centerX - width / 2), 0, image.width - width),
    originY: clamp(Math.round(position.centerY - height / 2), 0, image.height - height),
    width,
    height,
  };
}

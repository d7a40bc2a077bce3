// SVG path builders. Every closed shape winds clockwise, so overlapping shapes can be concatenated
// into one path without the nonzero fill rule cutting holes in it.

export function drawRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function drawRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}z`
  );
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius);
}

/** A rectangle with a semicircular top; `height` includes the semicircle. */
export function drawArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

/** A flat-bottomed cloud centered on `x` and resting on `baseY`. */
export function drawCloud(x: number, baseY: number, radius: number): string {
  const scale = (factor: number): number => Math.round(radius * factor);
  return (
    drawRoundedRect(x - scale(2.2), baseY - radius, scale(4.4), radius, radius / 2) +
    drawCircle(x - scale(0.4), baseY - radius, radius) +
    drawCircle(x + scale(0.9), baseY - scale(0.8), scale(0.7))
  );
}

/** A three-tier conifer standing on `baseY`. */
export function drawPine(x: number, baseY: number, height: number): string {
  const tiers = [
    { top: 1, bottom: 0.58, halfWidth: 0.15 },
    { top: 0.78, bottom: 0.3, halfWidth: 0.21 },
    { top: 0.55, bottom: 0, halfWidth: 0.27 },
  ];
  return tiers
    .map(({ top, bottom, halfWidth }) => {
      const width = Math.round(halfWidth * height);
      const bottomY = Math.round(baseY - bottom * height);
      return `M${x} ${Math.round(baseY - top * height)}L${x + width} ${bottomY}H${x - width}z`;
    })
    .join('');
}

/** The crown of a broadleaf tree. */
export function drawCrown(x: number, y: number, radius: number): string {
  const offset = Math.round(radius * 0.62);
  const lobeRadius = Math.round(radius * 0.72);
  return (
    drawCircle(x, y, radius) +
    drawCircle(x - offset, y + offset, lobeRadius) +
    drawCircle(x + offset, y + offset, lobeRadius)
  );
}

/** A four-pointed star. */
export function drawSparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return (
    `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}` +
    `${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}z`
  );
}

/** Concatenates `count` shapes whose first coordinate starts at `start` and advances by `step`. */
export function repeatShape(
  start: number,
  step: number,
  count: number,
  drawShape: (offset: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(start + index * step)).join('');
}

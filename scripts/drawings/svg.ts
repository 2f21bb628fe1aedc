import { FADES, type Layer, type Stroke } from "@duck/core/drawings/paint";

function path({ d, fill = "none", fade, stroke = "none", width = 0, opacity = 1 }: Stroke, id: string): string {
  const rest = `stroke="${stroke}" stroke-width="${width}" fill-opacity="${opacity}" stroke-opacity="${opacity}"`;
  if (!fade) return `<path d="${d}" fill="${fill}" ${rest}/>`;
  const { line, solidTo } = FADES[fade];
  const tag = line ? "linearGradient" : "radialGradient";
  const ends = Object.entries(line ?? {}).map(([name, value]) => `${name}="${value}"`);
  const stops = `<stop offset="${solidTo}" stop-color="${fill}"/><stop offset="1" stop-color="${fill}" stop-opacity="0"/>`;
  return `<${tag} id="${id}" ${ends.join(" ")}>${stops}</${tag}><path d="${d}" fill="url(#${id})" ${rest}/>`;
}

/** The markup of a drawing. `prefix` keeps its ids apart from those of others on the sheet. */
export function markupOf(layers: Layer[], prefix: string): string {
  const groups = layers.map(({ clip, strokes }, depth) => {
    const id = `${prefix}-${depth}`;
    const paths = strokes.map((stroke, index) => path(stroke, `${id}-${index}`)).join("");
    return clip ? `<clipPath id="${id}"><path d="${clip}"/></clipPath><g clip-path="url(#${id})">${paths}</g>` : paths;
  });
  return `<g stroke-linecap="round" stroke-linejoin="round">${groups.join("")}</g>`;
}

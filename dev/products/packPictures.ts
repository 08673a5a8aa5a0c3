function createSvgUrl(shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400" viewBox="0 0 60 80">${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const GRANOLA_PICTURE_URL = createSvgUrl(`
  <path d="M9 8h42l4 10v56a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4V18z" fill="#E9A83B"/>
  <rect x="8" y="2" width="44" height="8" rx="2" fill="#C98428"/>
  <rect x="5" y="28" width="50" height="18" fill="#FFF7E6"/>
  <text x="30" y="40.500" font-family="sans-serif" font-size="10" font-weight="bold" text-anchor="middle" fill="#7A3B12">granola</text>
  <circle cx="23" cy="57" r="3.500" fill="#8A4B1C"/>
  <circle cx="30" cy="55.500" r="4" fill="#8A4B1C"/>
  <circle cx="37" cy="57" r="3" fill="#C0392B"/>
  <path d="M17 60h26a13 10 0 0 1-26 0z" fill="#FFF7E6"/>`);

export const JAR_PICTURE_URL = createSvgUrl(`
  <rect x="6" y="16" width="48" height="60" rx="12" fill="#54301C"/>
  <rect x="9" y="5" width="42" height="14" rx="3" fill="#D9D2C0"/>
  <rect x="6" y="33" width="48" height="28" fill="#FFF7E6"/>
  <circle cx="30" cy="49" r="8" fill="#B9772F"/>
  <path d="M21 47a9 9 0 0 1 18 0z" fill="#75931C"/>`);

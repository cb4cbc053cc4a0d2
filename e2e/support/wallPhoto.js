import sharp from "sharp";

/** Draws a plastered wall with a crack, as a JPEG. Each `seed` gives a different picture. */
export function createWallPhoto({ width = 900, height = 1200, seed = 1 } = {}) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
         viewBox="0 0 900 1200" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="light" x2="1" y2="1">
        <stop stop-color="#E9E4D9"/><stop offset="1" stop-color="#B8B0A0"/>
      </linearGradient>
      <filter id="rough" x="-50%" width="200%">
        <feTurbulence baseFrequency="0.012" numOctaves="3" seed="${seed}"/>
        <feDisplacementMap in="SourceGraphic" scale="70" xChannelSelector="R"/>
      </filter>
      <rect width="900" height="1200" fill="url(#light)"/>
      <g filter="url(#rough)" fill="none" stroke="#51493E" stroke-linecap="round">
        <path d="M300 140 380 380 440 560 500 760 590 980" stroke-width="6"/>
        <path d="M380 380 520 440M480 690 380 820" stroke-width="3"/>
      </g>
      <rect x="690" y="790" width="120" height="120" rx="14" fill="#F7F6F2" stroke="#A39C8E"/>
      <circle cx="750" cy="850" r="38" fill="#E3E0D8"/>
      <path d="M735 850h0M765 850h0" stroke="#444" stroke-width="10" stroke-linecap="round"/>
      <rect y="1030" width="900" height="70" fill="#F1EFE9"/>
      <rect y="1100" width="900" height="100" fill="#9A7650"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

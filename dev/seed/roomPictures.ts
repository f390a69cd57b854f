import type { PhotoUpload } from '@soleira/domain';
import sharp from 'sharp';

export interface RoomPalette {
  wall: string;
  accent: string;
  floor: string;
}

function drawChairs(chairCount: number, color: string): string {
  const spacing = 620 / chairCount;
  return Array.from({ length: chairCount }, (_, index) => {
    const x = 290 + spacing * (index + 0.5);
    return `<rect x="${x - 44}" y="440" width="88" height="160" rx="30" fill="${color}"/>
      <path d="M${x} 600v76m-38 0h76" stroke="#2B3446" stroke-width="9" stroke-linecap="round"/>`;
  }).join('');
}

function drawRoom({ wall, accent, floor }: RoomPalette, chairCount: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="${wall}"/>
    <rect y="610" width="1200" height="190" fill="${floor}"/>
    <rect x="70" y="150" width="280" height="340" fill="#CDE6F5"/>
    <path d="M70 490V380h60v-50h70v80h50V300h60v90h40v100z" fill="#A4C6DE"/>
    <path d="M70 150h280v340H70zm140 0v340" fill="none" stroke="#FFF" stroke-width="14"/>
    <rect x="450" y="200" width="350" height="200" rx="12" fill="#1B2538"/>
    <path d="M520 360v-50m70 50v-85m70 85v-65m70 65V240" stroke="${wall}" stroke-width="38"/>
    <path d="M930 0v190" stroke="#2B3446" stroke-width="5"/>
    <circle cx="930" cy="252" r="20" fill="#FFF3C4"/>
    <path d="M865 250a65 65 0 0 1 130 0z" fill="${accent}"/>
    <path d="M1070 570c-110-60-100-160-70-190 50 40 70 110 70 190-30-120-10-220 25-250 30 70 10 180-25 250 20-80 60-130 100-135 0 60-40 115-100 135z" fill="#3F7D58"/>
    <path d="M1020 560h100l-14 110h-72z" fill="#F7F4EE"/>
    <ellipse cx="600" cy="705" rx="420" ry="34" opacity=".1"/>
    ${drawChairs(chairCount, accent)}
    <path d="M310 550l-26 155m606-155l26 155" stroke="#6F4A2D" stroke-width="18"/>
    <rect x="240" y="525" width="720" height="32" rx="16" fill="#9A6A41"/>
  </svg>`;
}

/** Draws a meeting room, as sample data for the room photos. */
export async function createRoomPicture(
  palette: RoomPalette,
  chairCount: number,
  isMirrored = false
): Promise<PhotoUpload> {
  const image = sharp(Buffer.from(drawRoom(palette, chairCount)))
    .flop(isMirrored)
    .jpeg({ quality: 85 });
  const [full, thumbnail] = await Promise.all([
    image.clone().toBuffer(),
    image.clone().resize(720).toBuffer(),
  ]);
  return { fullBase64: full.toString('base64'), thumbnailBase64: thumbnail.toString('base64') };
}

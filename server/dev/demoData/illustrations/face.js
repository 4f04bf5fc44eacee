import {COLORS} from './palettes.js';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRing,
  mirrorShape,
  positionShape,
  repeatAroundOrigin,
} from './shapes.js';

const OVAL_FACE =
  'M128 200C128 140 160 112 200 112S272 140 272 200C272 236 268 262 252 286C238 306 218 318 200 318S162 306 148 286C132 262 128 236 128 200Z';
const SQUARE_FACE =
  'M127 200C127 140 160 112 200 112S273 140 273 200C273 240 272 268 259 289C245 310 222 322 200 322S155 310 141 289C128 268 127 240 127 200Z';

function drawOpenEye(hasLashes) {
  return [
    drawPath('M154 221Q168 205 184 222Q169 231 154 221Z', COLORS.white),
    drawCircle([170, 219.5, 7], '#33201A'),
    drawCircle([172, 217, 1.8], COLORS.white),
    drawLine('M154 220Q168 205 184 221', COLORS.ink, 2.8),
    hasLashes && drawPath('M159 215L146 214L154 222Z', COLORS.ink),
  ];
}

function drawClosedEye({skin, eyeshadow}, hasLashes) {
  return [
    eyeshadow &&
      drawPath(
        'M142 208C156 196 182 200 187 221Q160 234 142 208Z',
        eyeshadow,
        0.4,
      ),
    drawPath(
      'M148 216C156 205 178 207 186 221Q166 234 148 216Z',
      eyeshadow ?? skin.shade,
      0.6,
    ),
    drawPath('M146 213Q166 231 186 220Q164 239 146 213Z', COLORS.ink),
    hasLashes &&
      drawLine(
        'M154 222l-5 4M160 226l-4 5M167 228l-2 5M174 227v5',
        COLORS.ink,
        1.8,
      ),
  ];
}

function drawMouth(color, isSmiling) {
  if (isSmiling) {
    return [
      drawPath(
        'M175 272Q190 268 200 271Q210 268 225 272C218 297 182 297 175 272Z',
        color,
      ),
      drawPath(
        'M181 275Q200 278 219 275C211 287 189 287 181 275Z',
        COLORS.white,
      ),
    ];
  }
  return [
    drawPath(
      'M176 277Q186 272 193 268Q200 273 207 268Q214 272 224 277C214 297 186 297 176 277Z',
      color,
    ),
    drawLine('M178 277Q200 285 222 277', COLORS.ink, 1.6, 0.45),
    drawLine('M195 287h9', COLORS.white, 2, 0.4),
  ];
}

const FACE_DETAILS = {
  freckles: ({skin}) =>
    mirrorShape(
      [
        [156, 243],
        [166, 247],
        [175, 241],
        [160, 253],
        [149, 249],
      ].map(([x, y]) => drawCircle([x, y, 1.5], skin.lip, 0.7)),
    ),
  glasses: () => [
    mirrorShape([
      drawRing([167, 221, 24], COLORS.ink, 3),
      drawLine('M143 217L128 211', COLORS.ink, 3),
    ]),
    drawLine('M191 218Q200 211 209 218', COLORS.ink, 3),
  ],
  moustache: ({hair}) =>
    mirrorShape(
      drawPath('M201 261C186 256 174 262 169 277Q188 274 201 269Z', hair.root),
    ),
  beard: ({hair}) =>
    drawPath(
      'M126 212C122 290 150 338 200 338S278 290 274 212H268C266 246 254 262 236 264Q216 254 200 261Q184 254 164 264C146 262 134 246 132 212ZM174 273Q200 268 226 273C220 299 180 299 174 273Z',
      hair.root,
    ),
  cucumbers: () =>
    mirrorShape(
      positionShape({x: 167, y: 216}, [
        drawCircle([0, 0, 25], '#3F8A55'),
        drawCircle([0, 0, 21], '#E6F4CF'),
        repeatAroundOrigin(7, drawEllipse([0, -10, 2, 5], COLORS.sage)),
      ]),
    ),
};

export function drawFace(options, {hasSquareJaw}) {
  const {skin, hair, detail, lipstick, faceMask, isSmiling} = options;
  return [
    drawPath(hasSquareJaw ? SQUARE_FACE : OVAL_FACE, skin.base),
    mirrorShape(
      drawEllipse([156, 254, 16, 12], '#E8584F', hasSquareJaw ? 0.1 : 0.22),
    ),
    faceMask && [
      drawPath(
        'M138 206C138 150 262 150 262 206C262 270 232 309 200 309S138 270 138 206Z',
        faceMask,
      ),
      mirrorShape(drawEllipse([167, 216, 25, 21], skin.base)),
    ],
    mirrorShape([
      drawLine('M152 197Q165 187 184 195', hair.root, hasSquareJaw ? 6 : 4.2),
      isSmiling
        ? drawOpenEye(!hasSquareJaw)
        : drawClosedEye(options, !hasSquareJaw),
    ]),
    drawLine('M190 251Q200 260 210 251', skin.shade, 3.4),
    drawMouth(lipstick ?? skin.lip, isSmiling),
    detail && FACE_DETAILS[detail](options),
  ];
}

import {drawBraid, drawCurls, drawStrands, HAIR_FILL} from './hairTextures.js';
import {COLORS} from './palettes.js';
import {
  drawArch,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  repeatShape,
} from './shapes.js';

function drawCenterPart(hair) {
  return mirrorShape([
    drawPath(
      'M201 96C140 92 112 146 122 218L130 222C136 180 180 170 201 132Z',
      HAIR_FILL,
    ),
    drawStrands(
      'M192 110C160 120 134 150 128 192M192 126C178 150 152 164 140 182',
      hair,
    ),
  ]);
}

/** Front views. Each returns the layers behind the body and in front of the face. */
export const HAIRSTYLES = {
  waves: ({hair}) => ({
    back: drawRect([120, 160, 160, 230], hair.root),
    front: [
      drawPath(
        'M180 92C124 92 104 146 102 196C100 230 80 246 86 286C90 316 66 340 78 380C86 410 112 436 142 440C130 416 160 396 154 360C150 330 136 318 140 290C142 270 128 244 132 214C136 184 166 170 180 136C200 176 258 176 268 218C272 246 258 270 260 290C264 318 250 330 246 360C240 396 270 416 258 440C288 436 314 410 322 380C334 340 310 316 314 286C320 246 300 230 298 196C296 126 256 78 180 92Z',
        HAIR_FILL,
      ),
      drawStrands(
        'M172 108C130 126 118 170 116 206M172 128C158 160 130 176 126 210M190 104C250 100 280 150 284 206M192 124C220 156 268 156 274 210',
        hair,
      ),
      mirrorShape(
        drawStrands(
          'M116 206C114 240 98 254 102 288S84 346 94 378Q102 402 118 418M126 210C120 244 124 262 122 290S138 340 138 366S122 400 128 420M112 300C114 330 104 350 114 384',
          hair,
        ),
      ),
    ],
  }),
  straight: ({hair}) => ({
    back: drawRect([120, 160, 160, 230], hair.root),
    front: mirrorShape([
      drawPath(
        'M201 92C130 88 106 146 104 210C102 290 98 360 92 428Q124 442 154 430C152 350 132 280 133 220C136 180 184 172 201 130Z',
        HAIR_FILL,
      ),
      drawStrands(
        'M190 106C136 116 118 170 117 220S114 350 108 420M188 126C160 160 126 170 125 226C125 300 138 360 138 422M121 320L123 410',
        hair,
      ),
    ]),
  }),
  bob: ({hair}) => ({
    back: drawRect([120, 160, 160, 158, 14], hair.root),
    front: mirrorShape([
      drawPath(
        'M201 90C130 88 104 140 100 210C97 260 94 300 116 320Q136 330 158 320C138 290 132 240 137 186Q170 180 201 181Z',
        HAIR_FILL,
      ),
      drawStrands(
        'M176 104C124 126 114 190 112 240Q110 290 124 310M124 210Q120 270 138 310M182 116Q160 140 156 172M194 122Q184 146 183 170',
        hair,
      ),
    ]),
  }),
  afro: ({hair}) => ({
    back: [
      drawEllipse([200, 178, 116, 112], hair.root),
      mirrorShape([
        drawCurls([200, 68, 70, 62, 44, 236, 138, 276], hair, {
          count: 11,
          radius: 24,
        }),
        drawCurls([182, 100, 120, 108, 96, 170, 112, 214], hair, {
          count: 5,
          radius: 15,
        }),
      ]),
    ],
    front: [
      drawEllipse([200, 126, 54, 20], hair.root),
      drawCurls([128, 186, 136, 112, 264, 112, 272, 186], hair, {
        count: 10,
        radius: 16,
      }),
    ],
    hasEarrings: true,
  }),
  curls: ({hair}) => ({
    back: [
      drawEllipse([200, 240, 108, 128], hair.root),
      mirrorShape([
        drawCurls([186, 100, 90, 96, 46, 330, 116, 352], hair, {
          count: 11,
          radius: 25,
          color: hair.tip,
        }),
      ]),
    ],
    front: mirrorShape([
      drawCurls([188, 128, 110, 140, 96, 250, 132, 334], hair, {
        count: 10,
        radius: 21,
        color: hair.tip,
      }),
      drawCurls([186, 152, 170, 154, 150, 160, 138, 180], hair, {
        count: 3,
        radius: 16,
        color: hair.tip,
      }),
    ]),
  }),
  braids: ({hair}) => ({
    back: drawArch([108, 96, 184, 290], hair.root),
    front: [
      drawCenterPart(hair),
      mirrorShape(
        repeatShape(4, index => {
          const x = 130 - index * 12;
          const endX = 148 - index * 20;
          const endY = 462 - index * 10;
          return [
            drawBraid([x, 214, x - 2, 290, endX, 370, endX, endY], hair, {
              linkCount: 30,
              width: 13,
            }),
            drawBraid(
              [
                192,
                136 - index * 13,
                172 - index * 6,
                164 - index * 23,
                x + 2,
                166 - index * 12,
                x,
                214,
              ],
              hair,
              {linkCount: 14 + index * 2, width: 13},
            ),
            drawRect(
              [endX - 7, endY - 26 - (index % 2) * 22, 14, 11, 3],
              COLORS.gold,
            ),
          ];
        }),
      ),
    ],
  }),
  bun: ({hair, accent}) => ({
    back: [
      drawEllipse([200, 72, 44, 38], HAIR_FILL),
      drawStrands(
        'M170 80C166 52 196 40 216 48M186 84C182 62 208 52 228 64M204 82Q212 70 232 78',
        hair,
      ),
      drawRect([170, 88, 60, 16, 8], accent),
    ],
    front: drawCenterPart(hair),
    hasEarrings: true,
  }),
  pixie: ({hair}) => ({
    front: [
      drawPath(
        'M130 228C108 180 112 122 156 104C190 78 262 88 280 146Q290 186 270 228C268 196 258 172 244 152C222 180 176 180 144 184Q132 200 130 228Z',
        HAIR_FILL,
      ),
      drawStrands(
        'M238 122C206 106 150 124 132 170M238 134C214 156 180 156 152 170M226 126Q190 130 164 148M252 132Q274 156 274 186',
        hair,
      ),
    ],
    hasEarrings: true,
  }),
  quiff: ({hair}) => ({
    front: [
      drawPath(
        'M127 222C116 180 116 140 138 120C144 86 200 66 252 84Q272 92 268 122C286 146 282 184 273 222L266 200Q264 170 252 152C220 162 180 146 152 154Q136 172 134 200Z',
        HAIR_FILL,
      ),
      drawStrands(
        'M154 136C166 102 210 88 248 96M178 136Q206 108 252 112M208 140Q228 128 254 130',
        hair,
      ),
    ],
    hasSquareJaw: true,
  }),
  coils: ({hair}) => ({
    front: [
      drawPath(
        'M127 220C114 150 136 100 200 100S286 150 273 220L265 196L258 160Q200 150 142 160L135 196Z',
        hair.root,
      ),
      drawCurls([136, 140, 140, 78, 260, 78, 264, 140], hair, {
        count: 10,
        radius: 15,
      }),
      drawCurls([158, 138, 176, 118, 224, 118, 242, 138], hair, {
        count: 5,
        radius: 12,
      }),
    ],
    hasSquareJaw: true,
  }),
  buzz: ({hair}) => ({
    front: drawPath(
      'M127 218C118 146 146 105 200 105S282 146 273 218L266 196Q264 170 254 156Q200 144 146 156Q136 170 134 196Z',
      hair.root,
    ),
    hasSquareJaw: true,
  }),
  hijab: ({accent}) => ({
    front: [
      drawPath(
        'M200 92C130 92 108 150 108 220C108 280 124 320 116 372C140 450 260 450 284 372C276 320 292 280 292 220C292 150 270 92 200 92ZM200 146C240 150 268 180 268 220C268 276 234 316 200 316S132 276 132 220C132 180 160 150 200 146Z',
        accent,
      ),
      drawLine(
        'M122 196C134 140 190 122 230 128M276 280C256 340 190 362 136 340M270 346C240 390 180 396 136 374',
        COLORS.white,
        3,
        0.3,
      ),
    ],
  }),
  towel: ({accent}) => ({
    front: [
      drawEllipse([212, 76, 50, 34], accent),
      drawPath(
        'M124 216C96 140 130 72 200 72S304 140 276 216C266 176 236 158 200 146C164 158 134 176 124 216Z',
        accent,
      ),
      drawLine(
        'M200 146C224 124 244 108 256 92M186 130C160 138 136 154 122 176M206 112C176 108 150 116 130 132M232 136Q262 150 278 176M176 76Q214 68 238 82',
        COLORS.ink,
        3,
        0.14,
      ),
    ],
  }),
};

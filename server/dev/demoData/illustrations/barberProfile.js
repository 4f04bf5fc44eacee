import {drawCurls, drawStrands} from './hairTextures.js';
import {drawBackdrop} from './ornaments.js';
import {COLORS} from './palettes.js';
import {defineGradient, drawCircle, drawLine, drawPath} from './shapes.js';

const HEAD =
  'M104 200C102 136 146 104 196 104C244 104 270 134 275 176L279 200Q275 208 277 215L297 248C301 258 290 262 281 264L286 279L279 286L284 293Q282 300 276 305C284 332 272 342 254 341L230 338Q222 362 232 400L120 390C136 350 142 316 134 290C126 264 105 244 104 200Z';
const SIDES =
  'M104 200C102 136 146 104 196 104C232 104 258 122 268 152L238 160L236 186L214 204L210 250H194L170 256Q160 286 136 296C128 264 105 244 104 200Z';

const CUTS = {
  pompadour: hair => [
    drawPath(
      'M104 178C102 124 140 92 190 82C226 74 252 58 278 72C304 88 294 132 270 154C220 150 160 152 104 178Z',
      hair.root,
    ),
    drawStrands(
      'M276 88C246 78 210 102 176 102Q140 108 122 140M280 106C244 98 214 120 180 120Q146 124 120 156M272 128C240 120 200 138 164 140',
      hair,
    ),
  ],
  crop: hair => [
    drawPath(
      'M105 176C104 130 130 104 160 96L158 88L186 90L190 80L214 90L224 82L242 98L256 96C276 116 286 142 284 168L270 164L262 170L250 162C200 150 150 156 105 176Z',
      hair.root,
    ),
    drawStrands(
      'M136 128q20 -14 42 -12M188 104q24 0 42 14M164 140q26 -10 50 -2M226 132q20 6 30 22M250 114q18 16 22 38',
      hair,
    ),
  ],
  coils: hair => [
    drawPath(
      'M106 176L116 110L190 76L266 96L272 154Q190 148 106 176Z',
      hair.root,
    ),
    drawCurls([116, 156, 92, 50, 296, 36, 264, 140], hair, {
      count: 14,
      radius: 16,
    }),
    drawCurls([140, 140, 150, 92, 230, 86, 240, 128], hair, {
      count: 6,
      radius: 13,
    }),
    drawCurls([166, 142, 180, 132, 200, 130, 214, 138], hair, {
      count: 3,
      radius: 11,
    }),
  ],
  design: (hair, skin) => [
    drawPath(
      'M102 190C100 130 144 98 196 98C236 98 262 120 271 152L238 160Z',
      hair.root,
    ),
    drawLine(
      'M232 166C206 152 186 152 168 160L176 174Q140 174 114 200M226 150C196 134 166 138 144 152L150 162Q128 166 112 180',
      skin.base,
      3.4,
    ),
  ],
  topknot: hair => [
    drawCircle([118, 102, 30], hair.root),
    drawStrands('M100 108C96 84 124 76 134 92M112 112q-4 -16 12 -16', hair),
    drawLine('M122 128L146 104', COLORS.gold, 9),
    drawPath(
      'M108 168C116 120 152 94 198 94C240 94 266 120 272 154C220 164 160 156 108 168Z',
      hair.root,
    ),
    drawStrands(
      'M256 134C226 104 180 104 150 116M244 148C210 126 176 122 144 126M204 148Q170 136 138 138',
      hair,
    ),
  ],
};

const BEARD =
  'M194 236H212C216 262 236 276 256 272Q268 263 283 265L289 281L268 285Q268 296 284 298C296 326 292 362 262 364C226 362 196 326 190 286Z';
const STUBBLE =
  'M194 240H211C216 262 236 276 256 272Q268 263 281 265L284 277L266 284L280 300L276 305C284 332 272 342 254 341L230 338C204 326 192 296 194 240Z';
const FACIAL_HAIR = {
  beard: () => drawPath(BEARD, 'url(#beard)'),
  stubble: hair => drawPath(STUBBLE, hair.root, 0.25),
};

export function drawBarberProfile(options) {
  const {skin, hair, accent, style, detail} = options;
  return [
    defineGradient('fade', [165, hair.root], [268, skin.base]),
    defineGradient('beard', [226, skin.shade], [280, hair.root]),
    drawBackdrop(options),
    drawPath(HEAD, skin.base),
    drawPath(
      'M186 282C194 316 210 332 230 338Q226 350 226 366C200 350 186 320 186 282Z',
      skin.shade,
    ),
    drawPath(SIDES, 'url(#fade)'),
    CUTS[style](hair, skin),
    drawLine('M279 286Q270 288 263 283', skin.lip, 3),
    detail && FACIAL_HAIR[detail](hair),
    drawPath(
      'M196 222C192 200 162 202 162 228C162 246 174 264 186 264Q198 262 196 222Z',
      skin.base,
    ),
    drawLine(
      'M188 222C182 210 170 216 171 230Q173 244 182 250M186 230q-7 4 -1 11',
      skin.shade,
      3.2,
    ),
    drawLine('M246 199Q260 192 274 198', hair.root, 6),
    drawLine('M247 218Q257 226 268 219', COLORS.ink, 3),
    drawLine('M283 255q-9 1 -8 -7', skin.shade, 3),
    drawPath(
      'M20 500C34 436 76 396 124 368L232 388C286 416 326 452 344 500Z',
      accent,
    ),
    drawLine(
      'M130 394L78 500M162 400L146 500M194 406L212 500M224 410L278 500',
      COLORS.white,
      2,
      0.35,
    ),
    drawPath('M129 352Q180 376 229 376L234 396Q176 396 121 372Z', COLORS.white),
  ];
}

import {drawBarberProfile} from './barberProfile.js';
import {drawEar} from './ear.js';
import {drawEye} from './eye.js';
import {drawHairBack} from './hairBack.js';
import {drawInterior} from './interior.js';
import {drawLegs} from './legs.js';
import {drawLips} from './lips.js';
import {drawBottleGrip, drawHand} from './nails.js';
import {
  BACKDROPS,
  COLORS,
  HAIR_COLORS,
  ROOM_PALETTES,
  SKIN_TONES,
} from './palettes.js';
import {drawAvatar, drawCloseUp, drawPortrait} from './portrait.js';
import {flipShape, joinMarkup} from './shapes.js';
import {drawStillLife} from './stillLife.js';
import {drawBackTattoo, drawForearmTattoo} from './tattoo.js';

const LOOK_SIZE = {width: 400, height: 500, pixelRatio: 2.5};
const FIGURE_PARAMETERS = [
  'style',
  'skin',
  'hair',
  'accent',
  'backdrop',
  'pattern',
];
const LIMB_PARAMETERS = ['style', 'skin', 'accent', 'backdrop', 'pattern'];

const SUBJECTS = {
  avatar: {
    draw: drawAvatar,
    parameters: FIGURE_PARAMETERS,
    size: {width: 400, height: 400, pixelRatio: 1},
  },
  interior: {
    draw: drawInterior,
    parameters: ['style', 'palette', 'pattern'],
    size: {width: 600, height: 400, pixelRatio: 1.8},
  },
  portrait: {draw: drawPortrait, parameters: FIGURE_PARAMETERS},
  closeUp: {draw: drawCloseUp, parameters: FIGURE_PARAMETERS},
  hairBack: {draw: drawHairBack, parameters: FIGURE_PARAMETERS},
  barberProfile: {draw: drawBarberProfile, parameters: FIGURE_PARAMETERS},
  ear: {draw: drawEar, parameters: FIGURE_PARAMETERS},
  eye: {draw: drawEye, parameters: FIGURE_PARAMETERS},
  backTattoo: {draw: drawBackTattoo, parameters: FIGURE_PARAMETERS},
  forearmTattoo: {draw: drawForearmTattoo, parameters: LIMB_PARAMETERS},
  hand: {draw: drawHand, parameters: LIMB_PARAMETERS},
  bottleGrip: {draw: drawBottleGrip, parameters: LIMB_PARAMETERS},
  legs: {draw: drawLegs, parameters: ['skin', 'accent', 'backdrop', 'pattern']},
  lips: {draw: drawLips, parameters: ['skin', 'lipstick', 'backdrop']},
  stillLife: {
    draw: drawStillLife,
    parameters: ['style', 'accent', 'backdrop', 'pattern'],
  },
};

const PALETTE_BY_OPTION = {
  skin: SKIN_TONES,
  hair: HAIR_COLORS,
  backdrop: BACKDROPS,
  palette: ROOM_PALETTES,
  accent: COLORS,
  secondAccent: COLORS,
  eyeshadow: COLORS,
  faceMask: COLORS,
  iris: COLORS,
  lipstick: COLORS,
  metal: COLORS,
  tattooFill: COLORS,
};

function resolveOption([name, value]) {
  const palette = PALETTE_BY_OPTION[name];
  if (palette && !palette[value]) {
    throw new Error(`Illustration option ${name} has unknown value "${value}"`);
  }
  return [name, palette ? palette[value] : value];
}

/**
 * Returns the SVG document for `descriptor`: a subject, the values of its
 * `parameters` in order, then any further options as name=value. For example,
 * "hand french tan pink aqua secondAccent=white isFlipped=true".
 */
export function drawIllustration(descriptor) {
  const [subject, ...tokens] = descriptor.split(' ');
  const {
    draw,
    parameters,
    size: {width, height, pixelRatio} = LOOK_SIZE,
  } = SUBJECTS[subject];
  const options = Object.fromEntries(
    tokens
      .map((token, index) =>
        token.includes('=') ? token.split('=') : [parameters[index], token],
      )
      .map(resolveOption),
  );
  const content = options.isFlipped
    ? flipShape(draw(options), width / 2)
    : draw(options);
  return joinMarkup([
    `<svg viewBox="0 0 ${width} ${height}" width="${width * pixelRatio}" height="${height * pixelRatio}" xmlns="http://www.w3.org/2000/svg">`,
    content,
    '</svg>',
  ]);
}

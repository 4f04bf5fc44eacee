import {Illustration} from './Illustration';
import {RADIUS} from '../theme';

export function ArchedIllustration({name, width, height}) {
  const archStyle = {
    width,
    height,
    borderRadius: RADIUS.control,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return <Illustration name={name} style={archStyle} />;
}

import {usePlatform} from '../platform/PlatformContext';
import {useColors} from '../theme';

/** The pale aqua band that fades into the background. */
export function BrandGradient({style, children}) {
  const {Gradient} = usePlatform();
  const {brandSurface, background} = useColors();
  return (
    <Gradient colors={[brandSurface, background]} style={style}>
      {children}
    </Gradient>
  );
}

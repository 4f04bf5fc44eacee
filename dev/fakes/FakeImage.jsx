import {View} from 'react-native';

export function FakeImage({uri, resizeMode, style, onError}) {
  const imageStyle = {width: '100%', height: '100%', objectFit: resizeMode};
  return (
    <View style={style}>
      <img
        key={uri}
        alt=""
        src={uri}
        draggable={false}
        style={imageStyle}
        onError={onError}
      />
    </View>
  );
}

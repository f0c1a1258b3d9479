export { Circle, G, Line, Path, type PathProps, Rect, Svg, Text } from 'react-native-svg';

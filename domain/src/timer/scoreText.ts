export { scoreText } from '../log/scoreText';

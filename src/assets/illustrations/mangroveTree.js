import { Circle, G, Path, Rect } from 'react-native-svg';

/** A tree 148 wide and 190 high at `scale` 1, whose roots are centred on (`x`, `y`). */
const MangroveTree = ({ x, y, scale, color }) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
    <Circle cx={-17} cy={-158} r={32} />
    <Circle cx={22} cy={-155} r={27} />
    <Circle cx={-48} cy={-126} r={26} />
    <Circle cx={48} cy={-125} r={25} />
    <Rect x={-48} y={-145} width={96} height={45} />
    <Path
      d='M0-104V0M0-78L-22-104M0-74L24-104M0-56C-30-56-48-34-52 0M0-56C30-56 48-34 52 0M0-42C-16-38-24-22-25 0M0-42C16-38 24-22 25 0'
      fill='none'
      stroke={color}
      strokeWidth={5.5}
      strokeLinecap='round'
    />
  </G>
);

export default MangroveTree;

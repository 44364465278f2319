import {
  AlarmClock,
  Chair,
  Desk,
  Figure,
  FoldedClothes,
  ForegroundLeaves,
  HomeRoom,
  Pencil,
  Scene,
  cast,
  palette,
  type FigureProps,
} from '../../kit';
import { balCast } from './parts/balCast';
import { CardboardWindmill } from './parts/indoorProps';

const zaid: FigureProps = {
  ...balCast.zaid,
  x: 300,
  y: 850,
  scale: 1.3,
  pose: 'write',
  expression: 'determined',
  gaze: [1, 0.2],
  heldProp: <Pencil rotation={-26} />,
};

export function WindmillModelScene() {
  return (
    <Scene>
      <HomeRoom
        windowX={660}
        wallColor="#E3EFD9"
        dadoColor="#9CC6A8"
        curtainColor={palette.water}
      />
      <Figure
        {...cast.zoyaMother}
        x={970}
        y={820}
        scale={1.02}
        facing="left"
        pose="offer"
        expression="happy"
        gaze={[1, 0.5]}
        heldProp={<FoldedClothes scale={0.8} />}
      />
      <Figure {...zaid} seat={<Chair />} layer="body" />
      <Desk x={470} y={880} scale={1.1} width={620} />
      <Figure {...zaid} layer="arms" />
      <CardboardWindmill x={590} y={676} scale={1.15} />
      <AlarmClock x={730} y={684} scale={0.9} hour={4} minute={20} />
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}

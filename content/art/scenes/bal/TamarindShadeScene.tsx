import {
  Figure,
  ForegroundLeaves,
  NeemTree,
  Scene,
  Sparrow,
  Squirrel,
  VegetableBasket,
  WaterBottle,
  cast,
  palette,
} from '../../kit';
import { Sky } from '../../kit/backgrounds/Sky';
import { Skyline } from '../../kit/backgrounds/architecture';
import { EarthGround } from '../../kit/backgrounds/ground';
import { balCast } from './parts/balCast';

export function TamarindShadeScene() {
  return (
    <Scene>
      <Sky timeOfDay="day" sunPosition={[1080, 120]} />
      <Skyline x={0} y={600} color="#EBD2BC" />
      <EarthGround top={600} color="#F5DCA6" />
      <ellipse cx={540} cy={790} rx={540} ry={104} fill={palette.peacock} opacity={0.16} />
      <NeemTree x={540} y={760} scale={1.16} />
      <Figure
        {...cast.cook}
        hair="bun"
        outfitColors={{ top: palette.crimson, bottom: palette.peacock }}
        x={250}
        y={826}
        scale={1.06}
        pose="explain"
        poseOverrides={{ stance: 'crossLegged' }}
        expression="happy"
        gaze={[1, -0.3]}
      />
      <VegetableBasket x={450} y={860} color={palette.saffron} />
      <Squirrel x={600} y={830} scale={0.7} />
      <Figure
        {...balCast.siddharth}
        x={840}
        y={850}
        scale={1.08}
        facing="left"
        pose="holdUp"
        expression="happy"
        gaze={[0.7, -0.9]}
        poseOverrides={{ headAngle: -8 }}
        heldProp={<WaterBottle scale={0.7} />}
      />
      <Sparrow x={980} y={830} scale={0.6} mirrored />
      <Sparrow x={690} y={880} scale={0.6} />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.75} />
    </Scene>
  );
}

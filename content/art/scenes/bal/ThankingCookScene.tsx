import {
  CookingPot,
  Figure,
  ForegroundLeaves,
  MealPlate,
  Playground,
  Scene,
  cast,
} from '../../kit';
import { balCast } from './parts/balCast';

export function ThankingCookScene() {
  return (
    <Scene>
      <Playground layout="assembly" />
      <CookingPot x={540} y={866} scale={1.5} />
      <Figure
        {...balCast.bibhu}
        facing="left"
        x={790}
        y={850}
        scale={1.14}
        pose="offer"
        expression="happy"
        gaze={[1, -0.5]}
        heldProp={<MealPlate scale={0.9} x={10} />}
      />
      <Figure
        {...cast.cook}
        x={260}
        y={846}
        scale={1.02}
        pose="handOnHeart"
        expression="laughing"
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}

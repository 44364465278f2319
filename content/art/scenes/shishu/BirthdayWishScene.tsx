import {
  Desk,
  Figure,
  ForegroundLeaves,
  Scene,
  Seashore,
  ThoughtBubble,
  Tortoise,
  cast,
  palette,
  type Character,
} from '../../kit';
import { BirthdayCake, Heart } from './parts';

const samuel: Character = {
  ...cast.kiran,
  outfit: 'shirtAndTrousers',
  outfitColors: { top: palette.crimson, bottom: palette.indigo },
};

export function BirthdayWishScene() {
  return (
    <Scene>
      <Seashore />
      <Figure {...samuel} x={300} y={846} scale={1.12} pose="namaste" expression="peaceful" />
      <Figure
        {...cast.doctor}
        skin="umber"
        outfit="salwarKameez"
        x={1010}
        y={850}
        scale={0.95}
        facing="left"
        pose="handOnHeart"
        expression="happy"
        gaze={[1, 0.5]}
      />
      <Desk x={620} y={860} width={340} scale={0.9} />
      <BirthdayCake x={620} y={700} />
      <ThoughtBubble x={690} y={180} scale={1.45}>
        <Figure {...cast.driver} x={-60} y={70} scale={0.18} expression="happy" />
        <Figure {...cast.chutki} x={0} y={70} scale={0.27} expression="happy" />
        <Tortoise x={72} y={46} scale={0.42} />
        <Heart x={66} y={-36} scale={0.4} />
      </ThoughtBubble>
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}

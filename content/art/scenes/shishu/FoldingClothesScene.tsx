import {
  Bedroom,
  Desk,
  Figure,
  FirstAidBox,
  FoldedClothes,
  ForegroundLeaves,
  Scene,
  Towel,
  cast,
  palette,
  type Character,
} from '../../kit';
import { gestures } from './parts';

const lasya: Character = {
  ...cast.asha,
  skin: 'amber',
  outfitColors: { top: palette.rose, bottom: palette.indigo, trim: palette.flame },
  footwear: 'barefoot',
};

const nurse: Character = {
  ...cast.doctor,
  hair: 'highBun',
  outfit: 'sari',
  outfitColors: { top: palette.indigo, bottom: '#F6FBFD', trim: palette.indigo },
  accessories: ['bindi'],
  footwear: 'barefoot',
};

export function FoldingClothesScene() {
  return (
    <Scene>
      <Bedroom hasBed={false}>
        <Desk x={130} y={700} width={300} scale={0.7} />
        <FirstAidBox x={110} y={566} scale={0.9} />
      </Bedroom>
      <Figure
        {...lasya}
        x={330}
        y={836}
        scale={1.3}
        pose="kneel"
        expression="happy"
        gaze={[1, -0.2]}
        heldProp={<Towel y={-14} scale={0.6} color={palette.peacock} />}
      />
      <Figure
        {...nurse}
        x={930}
        y={826}
        scale={1.2}
        facing="left"
        pose="handOnHeart"
        expression="happy"
        gaze={[1, 0.3]}
        poseOverrides={gestures.seatedOnFloor}
      />
      <FoldedClothes x={620} y={850} scale={1.2} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}

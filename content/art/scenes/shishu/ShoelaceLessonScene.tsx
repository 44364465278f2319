import {
  Figure,
  ForegroundLeaves,
  Group,
  Scene,
  SchoolCorridor,
  SpeechBubble,
  Stroke,
  cast,
  palette,
  type Character,
} from '../../kit';
import { Shoe, gestures } from './parts';

const nima: Character = {
  ...cast.tara,
  eyeShape: 'almond',
  hair: 'pigtails',
  outfit: 'uniformSweater',
  outfitColors: { top: palette.peacock },
};

export function ShoelaceLessonScene() {
  return (
    <Scene>
      <SchoolCorridor />
      <Group x={1230} mirrored>
        <Figure
          {...nima}
          x={340}
          y={836}
          scale={1.3}
          pose="kneel"
          expression="calm"
          gaze={[1, 0.7]}
          poseOverrides={{ ...gestures.reachDown, stance: 'halfKneeling' }}
        />
        <Figure
          {...cast.maleTeacher}
          skin="wheat"
          eyeShape="almond"
          accessories={['squareGlasses']}
          x={930}
          y={836}
          scale={1.02}
          facing="left"
          pose="explain"
          expression="happy"
          gaze={[1, 0.5]}
          poseOverrides={gestures.kneeling}
        />
        <SpeechBubble x={660} y={200} scale={1.15} tailSide="right">
          <Shoe y={52} scale={1.2} />
        </SpeechBubble>
        <Stroke
          d="M470 800C440 750 430 796 470 800C490 744 520 786 470 800L452 830M470 800L500 826"
          color={palette.flame}
          width={6}
        />
      </Group>
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}

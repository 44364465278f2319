import { Figure, ForegroundLeaves, Hills, Scene, SchoolBag, SchoolBus, palette } from '../../kit';
import { balCast } from './parts/balCast';

export function NicknameApologyScene() {
  return (
    <Scene>
      <Hills />
      <path d="M0 660H1200V900H0Z" fill="#DCCDB8" />
      <SchoolBus x={610} y={690} scale={0.74} />
      <Figure
        {...balCast.faizan}
        x={270}
        y={856}
        scale={1.2}
        pose="handOnHeart"
        expression="ashamed"
      />
      <Figure
        {...balCast.aamir}
        x={930}
        y={856}
        scale={1.16}
        facing="left"
        pose="walk"
        expression="calm"
        gaze={[1, 0]}
      />
      <SchoolBag x={100} y={860} color={palette.indigo} />
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}

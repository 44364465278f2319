import {
  Chair,
  Figure,
  Football,
  Hills,
  Notebook,
  Scene,
  SchoolBag,
  Shaded,
  Stroke,
  cast,
  palette,
} from '../../kit';
import { Cottage } from '../../kit/backgrounds/landscapeParts';

export function NotesForRivalScene() {
  return (
    <Scene>
      <Hills hasSnow={false} timeOfDay="evening">
        <Cottage x={1010} y={722} scale={2.6} />
      </Hills>
      <Figure
        {...cast.tomba}
        x={370}
        y={850}
        scale={1.08}
        pose="offer"
        expression="calm"
        gaze={[1, 0.4]}
        heldProp={<Notebook x={10} scale={0.7} color={palette.marigold} />}
      />
      <Figure
        {...cast.tomba}
        skin="wheat"
        hair="sidePart"
        outfit="teeAndShorts"
        outfitColors={{ top: palette.crimson, bottom: palette.indigo }}
        x={850}
        y={850}
        scale={1.08}
        facing="left"
        pose="sit"
        seat={<Chair />}
        expression="surprised"
        gaze={[1, -0.4]}
      />
      <Shaded
        d="M756 752H806L804 820Q814 850 790 852H722Q710 830 734 822L760 810Z"
        fill="#FFFFFF"
        lightOffset={[-5, -3]}
      >
        <Stroke d="M756 776l50 -8M756 798l50 -8M752 818l40 20" color={palette.steel} width={3} />
      </Shaded>
      <Football x={1040} y={860} />
      <SchoolBag x={190} y={850} scale={0.9} color={palette.indigo} />
    </Scene>
  );
}

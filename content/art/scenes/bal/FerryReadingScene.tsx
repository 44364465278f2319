import {
  DottedStroke,
  Figure,
  HeldBook,
  Scene,
  SchoolBag,
  Shaded,
  Stroke,
  cast,
  palette,
  shadeColor,
} from '../../kit';
import { balCast } from './parts/balCast';
import { Backwater } from './parts/travelBackgrounds';

export function FerryReadingScene() {
  return (
    <Scene>
      <Backwater />
      <path d="M110 660Q600 690 1090 660L1000 780H200Z" fill={shadeColor(palette.wood, 0.4)} />
      <rect x={380} y={686} width={240} height={30} rx={8} fill={palette.clay} />
      <Figure
        {...balCast.annMary}
        x={490}
        y={830}
        scale={1.3}
        pose="read"
        poseOverrides={{ stance: 'seated' }}
        expression="happy"
        gaze={[0.5, 0.8]}
        heldProp={<HeldBook color={palette.saffron} />}
      />
      <SchoolBag x={690} y={780} />
      <Figure
        {...cast.shopkeeper}
        hair="cropped"
        x={900}
        y={770}
        scale={0.86}
        pose="holdPole"
        expression="calm"
        heldProp={<Stroke d="M14 -230L-26 380" color={palette.marigold} width={12} />}
      />
      <Shaded
        d="M50 600Q180 740 600 740T1150 600Q1110 860 900 866H300Q90 860 50 600Z"
        fill={palette.wood}
        lightOffset={[0, -24]}
      >
        <DottedStroke d="M80 670Q220 780 600 780T1120 670" color={palette.flame} width={9} />
      </Shaded>
      <path d="M0 856Q150 830 300 856T600 856T900 856T1200 856V900H0Z" fill={palette.water} />
    </Scene>
  );
}

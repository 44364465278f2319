import {
  AmbientLight,
  BookStack,
  Charpai,
  Figure,
  HomeRoom,
  Lota,
  Scene,
  Stroke,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';

export function FloodedHomeMemoryScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="night" windowX={920} />
      <AmbientLight timeOfDay="night" strength={0.6}>
        <Charpai x={940} y={740} />
        <path
          d="M0 720Q150 690 300 720T600 720T900 720T1200 720V900H0Z"
          fill={palette.water}
          opacity={0.85}
        />
        <Lota x={900} y={820} rotation={50} />
      </AmbientLight>
      <AmbientLight timeOfDay="night" strength={0.2}>
        <Figure
          {...balCast.sukra}
          x={450}
          y={850}
          scale={1.26}
          pose="carry"
          expression="worried"
          heldProp={<BookStack scale={0.9} />}
        />
      </AmbientLight>
      <path
        d="M0 810Q150 780 300 810T600 810T900 810T1200 810V900H0Z"
        fill="#4C7CC0"
        opacity={0.8}
      />
      <Stroke
        d="M330 820q60 22 110 4M480 826q60 14 100 -8M100 850h90M860 850h130"
        color={palette.sky}
        opacity={0.7}
      />
    </Scene>
  );
}

import type { ReactNode } from 'react';
import type { VideoViewProps } from '../../src/services';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function BrowserVideoView(props: VideoViewProps): ReactNode {
  const { uri, captionsUri, language, accessibilityLabel, onEnd, onError } = props;
  return (
    <video
      key={uri}
      autoPlay
      controls
      playsInline
      aria-label={accessibilityLabel}
      src={uri}
      style={VIDEO_STYLE}
      onEnded={() => onEnd()}
      onError={() => onError()}
    >
      {captionsUri && <track default kind="captions" src={captionsUri} srcLang={language} />}
    </video>
  );
}

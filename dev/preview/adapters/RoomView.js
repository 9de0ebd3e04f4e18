const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** A browser reports no failure of a cross-origin frame, so this stand-in never calls `onError`. */
export function RoomView({ url, label, onLoad }) {
  return (
    <iframe
      src={url}
      title={label}
      allow="camera; microphone; autoplay"
      sandbox="allow-scripts allow-same-origin"
      style={FRAME_STYLE}
      onLoad={() => onLoad()}
    />
  );
}

import { format } from 'date-fns/format';
import { useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Icon } from './parts';
import { DEVICES, useView } from './view';

/** The bezel and some air, on both sides together. */
const SURROUND = 64;

const everySecond = (tick: () => void) => {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
};

export const Device = () => {
  const { device, scheme } = useView();
  const { width, height, statusBar, radius } = DEVICES[device];
  const time = useSyncExternalStore(everySecond, () => format(new Date(), 'H:mm'));
  const stage = useRef<HTMLElement>(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.min(1, room.width / (width + SURROUND), room.height / (height + SURROUND));

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && setRoom(entry.contentRect));
    if (stage.current) observer.observe(stage.current);
    return () => observer.disconnect();
  }, []);

  return (
    <main className="stage" ref={stage}>
      <div className={`device ${device}`} style={{ width, height, scale, borderRadius: radius }}>
        <div className="status-bar" style={{ height: statusBar }} aria-hidden>
          <time>{time}</time>
          <Icon name="airplane" />
          <Icon name="battery-80" />
        </div>
        <iframe
          title="Asfound"
          src={`/app.html${location.search}`}
          style={{ colorScheme: scheme }}
        />
      </div>
      <p className="measure">
        {width} × {height} · {Math.round(scale * 100)}%
      </p>
    </main>
  );
};

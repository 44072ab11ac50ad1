import { createRoot } from 'react-dom/client';
import { messageOf } from '@/helpers/errors.helper';
import './app.css';
import './controls';
import { loadFonts, prepareFiles, suppressEmulatedPhotoClicks } from './prepare-browser';

const root = createRoot(
  document.body.appendChild(Object.assign(document.createElement('div'), { id: 'app' }))
);

const start = async () => {
  // Imported only now, because the stand-ins reach for storage as they load.
  const [{ App }, { services }, { loadSamplesIfRequested }] = await Promise.all([
    import('../App'),
    import('./services'),
    import('./sample/load'),
    loadFonts(),
    // With this loaded too, the app needs no network from its first frame on.
    import('./stand-ins/graphics').then(({ graphicsReady }) => graphicsReady),
  ]);
  await loadSamplesIfRequested(services, fraction =>
    root.render(
      <main className="sample-progress">
        <h1>Making sample jobs</h1>
        <p>Each photo is shot, hashed and stamped by the app itself.</p>
        <progress aria-label="Making sample jobs" value={fraction} />
      </main>
    )
  );
  root.render(<App services={services} />);
};

const explain = (error: unknown) =>
  root.render(
    <main className="withheld" role="alert">
      <h1>Asfound has nowhere to keep its records</h1>
      <p>{messageOf(error)}</p>
    </main>
  );

suppressEmulatedPhotoClicks();
void prepareFiles().then(start, explain);

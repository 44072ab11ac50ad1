import { resetToFreshInstall } from '../reset';
import { requestSamples } from '../sample/request';
import { Icon } from './parts';
import { CameraSection, PositionSection, VoiceSection } from './SensorSections';
import { SharedSection, StorageSection, StoreSection } from './SystemSections';

export const Panel = () => (
  <aside className="panel" aria-label="Stand-ins">
    <header>
      <h2>Stand-ins</h2>
      <p>
        These play the phone’s hardware and its store. Stamps, hashes, records, PDFs and ZIPs are
        real.
      </p>
    </header>
    <div className="actions">
      <button className="button" onClick={requestSamples}>
        <Icon name="home-plus-outline" />
        Load sample jobs
      </button>
      <button className="button" onClick={resetToFreshInstall}>
        <Icon name="restore" />
        Reset to fresh install
      </button>
    </div>
    <div className="sections">
      <CameraSection />
      <PositionSection />
      <VoiceSection />
      <StoreSection />
      <StorageSection />
      <SharedSection />
    </div>
  </aside>
);

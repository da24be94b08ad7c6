import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createSimulator } from './simulator';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('app.html has no #root element');

// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map((font) => font.load()));
window.simulator = await createSimulator(new URLSearchParams(location.search));
// Lets the panel apply its settings before the first render.
window.frameElement?.dispatchEvent(new Event('simulatorready'));

createRoot(rootElement).render(<App services={window.simulator.services} />);

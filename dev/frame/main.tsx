import { createRoot } from 'react-dom/client';
import '../fonts.css';
import './frame.css';
import './panel.css';
import { Workbench } from './Workbench';

createRoot(document.body.appendChild(document.createElement('div'))).render(<Workbench />);

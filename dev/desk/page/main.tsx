import './desk.css';

import { createRoot } from 'react-dom/client';

import { Desk } from './Desk';

createRoot(document.getElementById('desk') as HTMLElement).render(<Desk />);

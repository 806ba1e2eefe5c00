import '@fontsource/poppins/400.css';
import '@fontsource/poppins/500.css';
import '@fontsource/poppins/600.css';
import {createRoot} from 'react-dom/client';
import {Desk} from './Desk';

createRoot(document.getElementById('root')!).render(<Desk />);

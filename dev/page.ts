import './controls';
import './main';

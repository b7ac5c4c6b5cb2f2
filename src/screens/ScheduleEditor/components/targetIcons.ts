import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const TARGET_ICONS = { playlist: ListMusic, smart: Sparkles, track: Music };

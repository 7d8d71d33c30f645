import {useNavigation} from '@react-navigation/native';
import {isWebLink} from '../../common/links';

export type OpenPage = (url: string, title: string) => void;

/** Opens an official page in the in-app browser. */
export function useOpenPage(): OpenPage {
  const navigation = useNavigation();
  return (url, title) =>
    isWebLink(url) && navigation.navigate('Browser', {url, title});
}

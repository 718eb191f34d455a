import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenSite(): (siteId: string) => void {
  const navigation = useNavigation();
  return useCallback((siteId) => navigation.navigate('SiteDetail', { siteId }), [navigation]);
}

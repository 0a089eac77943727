import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentUser } from '@/features/auth';
import { OtherProfile } from '../components/other-profile';
import { OwnProfile } from '../components/own-profile';

export function ProfileScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
    const { userId } = route.params;
    const currentUser = useCurrentUser();
    if (currentUser?.id === userId) return <OwnProfile user={currentUser} />;
    return <OtherProfile key={userId} userId={userId} />;
}

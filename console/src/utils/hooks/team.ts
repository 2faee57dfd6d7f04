import {useMutation, useQuery} from '@tanstack/react-query';
import {changeAccess, fetchTeam, saveColleague} from '../../services/team';

export const useTeam = () => useQuery({queryKey: ['team'], queryFn: fetchTeam});

export const useSaveColleague = () => useMutation({mutationFn: saveColleague});

export const useChangeAccess = () => useMutation({mutationFn: changeAccess});

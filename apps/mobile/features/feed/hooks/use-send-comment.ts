import type { Comment, CommentWrite } from '@boxling/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { showErrorToast } from '@/components/toast';
import { createComment } from '../api';
import { addCachedComment } from '../cache';

/** Attempts to send one text share an Idempotency-Key, so a retry or double tap adds one comment. */
export function useSendComment(postId: string): UseMutationResult<Comment, Error, CommentWrite> {
    const attemptRef = useRef<{ text: string; idempotencyKey: string } | null>(null);
    return useMutation<Comment, Error, CommentWrite>({
        mutationFn: ({ text }) => {
            if (attemptRef.current?.text !== text) {
                attemptRef.current = { text, idempotencyKey: randomUUID() };
            }
            return createComment(postId, { text }, attemptRef.current.idempotencyKey);
        },
        onSuccess: (comment) => {
            attemptRef.current = null;
            addCachedComment(comment);
        },
        onError: showErrorToast,
    });
}

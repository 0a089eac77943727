import type { Comment, Post } from '@boxling/contract';

/** Returns each comment once, oldest first. Of two copies, the later one in `comments` is kept. */
export function orderComments<Entry extends Pick<Comment, 'id' | 'createdAt'>>(
    comments: Entry[]
): Entry[] {
    const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
    return [...commentsById.values()].sort(
        (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt)
    );
}

/** Keeps one placeholder for each run of deleted posts. */
export function collapsePlaceholders<Entry extends Pick<Post, 'deleted'>>(posts: Entry[]): Entry[] {
    return posts.filter((post, index) => !(post.deleted && posts[index - 1]?.deleted));
}

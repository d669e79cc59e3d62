export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Whether this instance can reach its database */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End this device's sign-in, and forget its device token
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        deviceToken?: string | null;
                    } | null;
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/ladders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The public ladders and those of the caller's gyms */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            ladders: components["schemas"]["Ladder"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/ladders/{id}/standings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One page of standings, in rank order */
        get: {
            parameters: {
                query?: {
                    ageGroup?: "under19" | "19-29" | "30-39" | "40-49" | "50-59" | "60-69" | "70+";
                    sexCategory?: "men" | "women" | "open";
                    afterRank?: number;
                    beforeRank?: number;
                    limit?: number;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StandingsPage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/ladders/{id}/entry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Join at the bottom */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Ladder"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Leave, forfeiting open challenges */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Ladder"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/challenges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open challenges to or from the caller, or their closed ones */
        get: {
            parameters: {
                query: {
                    cursor?: string;
                    segment: "incoming" | "outgoing" | "history";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Challenge"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Challenge an entry within reach
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        ladderId: string;
                        /** Format: uuid */
                        targetEntryId: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/challenges/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One of the caller's challenges */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/challenges/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept, which opens seven days to race */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/challenges/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline, which gives the challenger the win */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/results/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One of the caller's results, with its samples and the weight behind its score */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnResultDetail"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        /**
         * Upload a piece. Repeating it returns the same result
         * @description The body may be 10485760 bytes, unpacked.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        ladderId: string;
                        challengeId: string | null;
                        startedAtMs: number;
                        sentAtMs: number;
                        piece: components["schemas"]["PackedPieceInput"];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnResult"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's results, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["OwnResult"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Valid results on a gym's ladders or the public ones, flagged first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    gymId?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["ResultForReview"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/results/{id}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Void a result and undo what it won
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/challenges/{id}/dispute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Dispute a result within 24 hours
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/disputes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The disputes that the caller may judge, oldest first */
        get: {
            parameters: {
                query?: {
                    gymId?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            disputes: components["schemas"]["DisputeCase"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/disputes/{id}/ruling": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Settle the dispute on a challenge
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        ruling: "uphold" | "invalidateChallenger" | "invalidateTarget" | "void";
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The signed-in account and its profile */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Me"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete the account and all that belongs to it */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set up the profile
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        displayName: string;
                        birthYear: number;
                        /** @enum {string} */
                        sexCategory: "men" | "women" | "open";
                        showPublicName?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change the profile
         * @description The body may be 16384 bytes, unpacked.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        displayName?: string;
                        birthYear?: number;
                        /** @enum {string} */
                        sexCategory?: "men" | "women" | "open";
                        showPublicName?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/api/me/aliases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draw two new aliases, at most once in 30 days */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Everything stored about the caller */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: date-time */
                            exportedAt: string;
                        } & {
                            [key: string]: unknown;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's gyms */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            gyms: components["schemas"]["Gym"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Create a gym, with the caller as owner
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Gym"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Become a member by code
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Gym"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Leave the gym and its ladders */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the invite code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Gym"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/ladders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create a private ladder
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        machine: "row" | "ski" | "bike";
                        /** @enum {string} */
                        eventKind: "distance" | "time";
                        eventValue: number;
                        /** @enum {string} */
                        type: "open" | "ptw";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Ladder"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Members and removed members, for admins */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Roster"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/members/{memberId}/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Make or unmake an admin, for the owner
         * @description The body may be 16384 bytes, unpacked.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    memberId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        role: "member" | "admin";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/members/{memberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member, voiding their open challenges in the gym */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    memberId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gyms/{id}/removals/{memberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Let a removed member use the code again */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    memberId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/weigh-ins/scopes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Where the caller can send a weigh-in, and how they stand there */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            scopes: components["schemas"]["WeighInScope"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/weigh-ins/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The caller's unspent code of the day, issued if there is none */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DayCode"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/weigh-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's weigh-ins, newest first */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            weighIns: components["schemas"]["OwnWeighIn"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Send a weigh-in for review
         * @description The body may be 22806528 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        gymId: string | null;
                        weightKg: number;
                        dayCode: string;
                        photoBase64: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnWeighIn"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/weigh-ins/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete one of the caller's weigh-ins with its photo */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/weigh-ins/{id}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The photo, for its owner or a reviewer in its scope */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            jpegBase64: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/weigh-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Waiting weigh-ins, nearest race deadline first, or current approvals, newest first */
        get: {
            parameters: {
                query?: {
                    gymId?: string;
                    cursor?: string;
                    state?: "submitted" | "approved";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["QueuedWeighIn"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/weigh-ins/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The claim to check. The owner sees that it was opened */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Evidence"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/weigh-ins/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve for 30 days */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/weigh-ins/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reject with a reason
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review/weigh-ins/{id}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Take back an approval, voiding the scores that used it
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Store this device's token
         * @description The body may be 16384 bytes, unpacked.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        token: string;
                        /** @enum {string} */
                        platform: "ios" | "android" | "web";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Notifications not yet acknowledged, oldest first */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Inbox"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Drop notifications that the app has shown
         * @description The body may be 16384 bytes, unpacked.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        ids: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Done"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ProblemInput: {
            code: string;
            reason: string;
        };
        DoneInput: {
            /** @constant */
            done: true;
        };
        LadderSummaryInput: {
            /** Format: uuid */
            id: string;
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            /** @enum {string} */
            machine: "row" | "ski" | "bike";
            /** @enum {string} */
            eventKind: "distance" | "time";
            eventValue: number;
            /** @enum {string} */
            type: "open" | "ptw";
            /** @enum {string} */
            scoreUnit: "seconds" | "meters" | "wkg";
            isPrivate: boolean;
            challengeReach: number;
        };
        LadderInput: {
            /** Format: uuid */
            id: string;
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            /** @enum {string} */
            machine: "row" | "ski" | "bike";
            /** @enum {string} */
            eventKind: "distance" | "time";
            eventValue: number;
            /** @enum {string} */
            type: "open" | "ptw";
            /** @enum {string} */
            scoreUnit: "seconds" | "meters" | "wkg";
            isPrivate: boolean;
            challengeReach: number;
            entryCount: number;
            myEntry: {
                /** Format: uuid */
                id: string;
                rank: number;
                bestScore: number | null;
                lockedUntil: string | null;
                isPlaced: boolean;
            } | null;
        };
        RankedEntryInput: {
            /** Format: uuid */
            entryId: string;
            rank: number;
            name: string;
            /** @enum {string} */
            ageGroup: "under19" | "19-29" | "30-39" | "40-49" | "50-59" | "60-69" | "70+";
            score: number | null;
        };
        EntryInReachInput: {
            /** Format: uuid */
            entryId: string;
            block: ("selfLocked" | "targetLocked" | "alreadyOpen" | "targetFull") | null;
            blockedUntil: string | null;
        };
        StandingsPageInput: {
            ladder: components["schemas"]["LadderInput"];
            rows: components["schemas"]["RankedEntryInput"][];
            inReach: components["schemas"]["EntryInReachInput"][];
            previous: number | null;
            next: number | null;
        };
        PackedPieceInput: {
            /** @constant */
            version: 1;
            serial: string | null;
            firmware: string | null;
            machineTypes: number[];
            programs: {
                workoutType: number;
                durationType: number;
                target: number;
            }[];
            /** @description One list per field. Each number is the change from the sample before, starting at 0 */
            samples: {
                elapsedCs: number[];
                distanceDm: number[];
                isActive: number[];
                speedMmPerSec: number[];
                rate: number[];
                heartRate: number[];
            };
            summary: {
                elapsedCs: number;
                distanceDm: number;
                avgRate: number;
            } | null;
            /** @enum {string} */
            ending: "finished" | "quit" | "linkLost" | "left" | "interrupted";
            phoneMs: number;
        };
        SharedResultInput: {
            score: number | null;
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
            }[];
            figures: {
                elapsedSec: number;
                distanceM: number;
                avgWatts: number;
                avgRate: number;
            } | null;
        };
        JudgedResultInput: {
            score: number | null;
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
            }[];
            figures: {
                elapsedSec: number;
                distanceM: number;
                avgWatts: number;
                avgRate: number;
            } | null;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "valid" | "invalid";
            invalidReason: ("failedChecks" | "late" | "alreadyRaced" | "challengeClosed" | "notOnLadder" | "voided" | "weighInRevoked") | null;
            flags: ("effort" | "record")[];
            stream: {
                sampleCount: number;
                droppedPct: number;
                longestGapSec: number | null;
            } | null;
        };
        OwnResultInput: {
            elapsedSec: number;
            distanceM: number;
            avgWatts: number;
            avgRate: number;
            /** @enum {string} */
            status: "valid" | "invalid";
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
                cause: ("streamReused" | "timeMismatch" | "fasterThanLive" | "noSerial" | "tooManyDropped" | "gapTooLong" | "distanceMismatch" | "wrongMachine" | "wrongKind" | "wrongTarget" | "notStarted" | "quit" | "linkLost" | "left" | "interrupted" | "offTarget") | null;
                reading: {
                    measured: number;
                    limit: number;
                    /** @enum {string} */
                    bound: "atMost" | "atLeast" | "exactly";
                    /** @enum {string} */
                    unit: "seconds" | "meters" | "percent";
                } | null;
            }[];
            flags: ("effort" | "record")[];
            sampleCount: number;
            droppedPct: number;
            /** Format: uuid */
            id: string;
            ladder: components["schemas"]["LadderSummaryInput"];
            challengeId: string | null;
            /** Format: date-time */
            startedAt: string;
            invalidReason: ("failedChecks" | "late" | "alreadyRaced" | "challengeClosed" | "notOnLadder" | "voided" | "weighInRevoked") | null;
            voidReason: string | null;
            score: number | null;
        };
        OwnResultDetailInput: {
            elapsedSec: number;
            distanceM: number;
            avgWatts: number;
            avgRate: number;
            /** @enum {string} */
            status: "valid" | "invalid";
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
                cause: ("streamReused" | "timeMismatch" | "fasterThanLive" | "noSerial" | "tooManyDropped" | "gapTooLong" | "distanceMismatch" | "wrongMachine" | "wrongKind" | "wrongTarget" | "notStarted" | "quit" | "linkLost" | "left" | "interrupted" | "offTarget") | null;
                reading: {
                    measured: number;
                    limit: number;
                    /** @enum {string} */
                    bound: "atMost" | "atLeast" | "exactly";
                    /** @enum {string} */
                    unit: "seconds" | "meters" | "percent";
                } | null;
            }[];
            flags: ("effort" | "record")[];
            sampleCount: number;
            droppedPct: number;
            /** Format: uuid */
            id: string;
            ladder: components["schemas"]["LadderSummaryInput"];
            challengeId: string | null;
            /** Format: date-time */
            startedAt: string;
            invalidReason: ("failedChecks" | "late" | "alreadyRaced" | "challengeClosed" | "notOnLadder" | "voided" | "weighInRevoked") | null;
            voidReason: string | null;
            score: number | null;
            piece: components["schemas"]["PackedPieceInput"];
            weightKg: number | null;
        };
        ResultForReviewInput: {
            ladder: components["schemas"]["LadderSummaryInput"];
            name: string;
            result: components["schemas"]["JudgedResultInput"];
        };
        PartyInput: {
            name: string;
            rank: number;
            hasRaced: boolean;
            result: components["schemas"]["SharedResultInput"] | null;
        };
        DisputeInput: {
            /** @enum {string} */
            raisedBy: "challenger" | "target";
            reason: string | null;
            /** Format: date-time */
            raisedAt: string;
            ruling: ("uphold" | "invalidateChallenger" | "invalidateTarget" | "void") | null;
            rulingReason: string | null;
        };
        ChallengeInput: {
            /** Format: uuid */
            id: string;
            ladder: components["schemas"]["LadderSummaryInput"];
            /** @enum {string} */
            state: "pending" | "accepted" | "declined" | "expired" | "resolved" | "disputed" | "void";
            /** @enum {string} */
            mySide: "challenger" | "target";
            challenger: components["schemas"]["PartyInput"];
            target: components["schemas"]["PartyInput"];
            /** Format: date-time */
            acceptBy: string;
            raceBy: string | null;
            winner: ("challenger" | "target") | null;
            timeline: {
                /** @enum {string} */
                step: "created" | "accepted" | "declined" | "expired" | "resolved" | "forfeited" | "disputed" | "upheld" | "pieceInvalidated" | "void";
                /** Format: date-time */
                at: string;
            }[];
            disputeBy: string | null;
            dispute: components["schemas"]["DisputeInput"] | null;
            myResults: components["schemas"]["OwnResultInput"][];
        };
        DisputeCaseInput: {
            /** Format: uuid */
            challengeId: string;
            ladder: components["schemas"]["LadderSummaryInput"];
            challenger: {
                name: string;
                result: components["schemas"]["JudgedResultInput"] | null;
            };
            target: {
                name: string;
                result: components["schemas"]["JudgedResultInput"] | null;
            };
            winner: ("challenger" | "target") | null;
            dispute: components["schemas"]["DisputeInput"];
        };
        GymInput: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            myRole: "member" | "admin";
            isOwner: boolean;
            inviteCode: string | null;
            memberCount: number;
        };
        RosterInput: {
            members: {
                /** Format: uuid */
                memberId: string;
                name: string;
                /** @enum {string} */
                role: "member" | "admin";
                isOwner: boolean;
                isMe: boolean;
                /** Format: date-time */
                joinedAt: string;
            }[];
            removed: {
                /** Format: uuid */
                memberId: string;
                name: string;
                /** Format: date-time */
                removedAt: string;
            }[];
        };
        NotificationInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "challengeReceived" | "challengeAccepted" | "challengeDeclined" | "challengeExpired" | "challengeResolved" | "challengeDisputed" | "challengeVoid" | "weighInApproved" | "weighInRejected";
            /** Format: date-time */
            createdAt: string;
            challenge: {
                /** Format: uuid */
                id: string;
                opponentName: string;
                ladder: components["schemas"]["LadderSummaryInput"];
            } | null;
        };
        InboxInput: {
            notifications: components["schemas"]["NotificationInput"][];
            waitingOnMe: number;
            toJudge: {
                /** @enum {string} */
                kind: "weighIns" | "disputes";
                gymId: string | null;
                count: number;
            }[];
        };
        ProfileInput: {
            /** Format: uuid */
            id: string;
            displayName: string;
            alias: string;
            ptwAlias: string;
            nextAliasDrawAt: string | null;
            birthYear: number;
            /** @enum {string} */
            ageGroup: "under19" | "19-29" | "30-39" | "40-49" | "50-59" | "60-69" | "70+";
            /** @enum {string} */
            sexCategory: "men" | "women" | "open";
            showPublicName: boolean;
            /** @enum {string} */
            role: "athlete" | "reviewer";
        };
        MeInput: {
            accountId: string;
            email: string;
            profile: components["schemas"]["ProfileInput"] | null;
        };
        OwnWeighInInput: {
            /** Format: uuid */
            id: string;
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            weightKg: number;
            /** @enum {string} */
            state: "submitted" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            submittedAt: string;
            reviewedAt: string | null;
            expiresAt: string | null;
            reason: string | null;
            hasPhoto: boolean;
            openings: {
                by: string;
                /** Format: date-time */
                at: string;
            }[];
        };
        WeighInScopeInput: {
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            readers: string[];
            validUntil: string | null;
            isWaiting: boolean;
        };
        QueuedWeighInInput: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            state: "submitted" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            submittedAt: string;
            expiresAt: string | null;
            nextRaceBy: string | null;
        };
        DayCodeInput: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        EvidenceInput: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            state: "submitted" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            submittedAt: string;
            expiresAt: string | null;
            nextRaceBy: string | null;
            weightKg: number;
            dayCode: string;
            changeKg: number | null;
        };
        Problem: {
            code: string;
            reason: string;
        };
        Done: {
            /** @constant */
            done: true;
        };
        LadderSummary: {
            /** Format: uuid */
            id: string;
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            /** @enum {string} */
            machine: "row" | "ski" | "bike";
            /** @enum {string} */
            eventKind: "distance" | "time";
            eventValue: number;
            /** @enum {string} */
            type: "open" | "ptw";
            /** @enum {string} */
            scoreUnit: "seconds" | "meters" | "wkg";
            isPrivate: boolean;
            challengeReach: number;
        };
        Ladder: {
            /** Format: uuid */
            id: string;
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            /** @enum {string} */
            machine: "row" | "ski" | "bike";
            /** @enum {string} */
            eventKind: "distance" | "time";
            eventValue: number;
            /** @enum {string} */
            type: "open" | "ptw";
            /** @enum {string} */
            scoreUnit: "seconds" | "meters" | "wkg";
            isPrivate: boolean;
            challengeReach: number;
            entryCount: number;
            myEntry: {
                /** Format: uuid */
                id: string;
                rank: number;
                bestScore: number | null;
                lockedUntil: string | null;
                isPlaced: boolean;
            } | null;
        };
        RankedEntry: {
            /** Format: uuid */
            entryId: string;
            rank: number;
            name: string;
            /** @enum {string} */
            ageGroup: "under19" | "19-29" | "30-39" | "40-49" | "50-59" | "60-69" | "70+";
            score: number | null;
        };
        EntryInReach: {
            /** Format: uuid */
            entryId: string;
            block: ("selfLocked" | "targetLocked" | "alreadyOpen" | "targetFull") | null;
            blockedUntil: string | null;
        };
        StandingsPage: {
            ladder: components["schemas"]["Ladder"];
            rows: components["schemas"]["RankedEntry"][];
            inReach: components["schemas"]["EntryInReach"][];
            previous: number | null;
            next: number | null;
        };
        PackedPiece: {
            /** @constant */
            version: 1;
            serial: string | null;
            firmware: string | null;
            machineTypes: number[];
            programs: {
                workoutType: number;
                durationType: number;
                target: number;
            }[];
            /** @description One list per field. Each number is the change from the sample before, starting at 0 */
            samples: {
                elapsedCs: number[];
                distanceDm: number[];
                isActive: number[];
                speedMmPerSec: number[];
                rate: number[];
                heartRate: number[];
            };
            summary: {
                elapsedCs: number;
                distanceDm: number;
                avgRate: number;
            } | null;
            /** @enum {string} */
            ending: "finished" | "quit" | "linkLost" | "left" | "interrupted";
            phoneMs: number;
        };
        SharedResult: {
            score: number | null;
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
            }[];
            figures: {
                elapsedSec: number;
                distanceM: number;
                avgWatts: number;
                avgRate: number;
            } | null;
        };
        JudgedResult: {
            score: number | null;
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
            }[];
            figures: {
                elapsedSec: number;
                distanceM: number;
                avgWatts: number;
                avgRate: number;
            } | null;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "valid" | "invalid";
            invalidReason: ("failedChecks" | "late" | "alreadyRaced" | "challengeClosed" | "notOnLadder" | "voided" | "weighInRevoked") | null;
            flags: ("effort" | "record")[];
            stream: {
                sampleCount: number;
                droppedPct: number;
                longestGapSec: number | null;
            } | null;
        };
        OwnResult: {
            elapsedSec: number;
            distanceM: number;
            avgWatts: number;
            avgRate: number;
            /** @enum {string} */
            status: "valid" | "invalid";
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
                cause: ("streamReused" | "timeMismatch" | "fasterThanLive" | "noSerial" | "tooManyDropped" | "gapTooLong" | "distanceMismatch" | "wrongMachine" | "wrongKind" | "wrongTarget" | "notStarted" | "quit" | "linkLost" | "left" | "interrupted" | "offTarget") | null;
                reading: {
                    measured: number;
                    limit: number;
                    /** @enum {string} */
                    bound: "atMost" | "atLeast" | "exactly";
                    /** @enum {string} */
                    unit: "seconds" | "meters" | "percent";
                } | null;
            }[];
            flags: ("effort" | "record")[];
            sampleCount: number;
            droppedPct: number;
            /** Format: uuid */
            id: string;
            ladder: components["schemas"]["LadderSummary"];
            challengeId: string | null;
            /** Format: date-time */
            startedAt: string;
            invalidReason: ("failedChecks" | "late" | "alreadyRaced" | "challengeClosed" | "notOnLadder" | "voided" | "weighInRevoked") | null;
            voidReason: string | null;
            score: number | null;
        };
        OwnResultDetail: {
            elapsedSec: number;
            distanceM: number;
            avgWatts: number;
            avgRate: number;
            /** @enum {string} */
            status: "valid" | "invalid";
            checks: {
                /** @enum {string} */
                id: "live" | "serial" | "dropped" | "gap" | "distance" | "workout" | "finished";
                passed: boolean;
                cause: ("streamReused" | "timeMismatch" | "fasterThanLive" | "noSerial" | "tooManyDropped" | "gapTooLong" | "distanceMismatch" | "wrongMachine" | "wrongKind" | "wrongTarget" | "notStarted" | "quit" | "linkLost" | "left" | "interrupted" | "offTarget") | null;
                reading: {
                    measured: number;
                    limit: number;
                    /** @enum {string} */
                    bound: "atMost" | "atLeast" | "exactly";
                    /** @enum {string} */
                    unit: "seconds" | "meters" | "percent";
                } | null;
            }[];
            flags: ("effort" | "record")[];
            sampleCount: number;
            droppedPct: number;
            /** Format: uuid */
            id: string;
            ladder: components["schemas"]["LadderSummary"];
            challengeId: string | null;
            /** Format: date-time */
            startedAt: string;
            invalidReason: ("failedChecks" | "late" | "alreadyRaced" | "challengeClosed" | "notOnLadder" | "voided" | "weighInRevoked") | null;
            voidReason: string | null;
            score: number | null;
            piece: components["schemas"]["PackedPiece"];
            weightKg: number | null;
        };
        ResultForReview: {
            ladder: components["schemas"]["LadderSummary"];
            name: string;
            result: components["schemas"]["JudgedResult"];
        };
        Party: {
            name: string;
            rank: number;
            hasRaced: boolean;
            result: components["schemas"]["SharedResult"] | null;
        };
        Dispute: {
            /** @enum {string} */
            raisedBy: "challenger" | "target";
            reason: string | null;
            /** Format: date-time */
            raisedAt: string;
            ruling: ("uphold" | "invalidateChallenger" | "invalidateTarget" | "void") | null;
            rulingReason: string | null;
        };
        Challenge: {
            /** Format: uuid */
            id: string;
            ladder: components["schemas"]["LadderSummary"];
            /** @enum {string} */
            state: "pending" | "accepted" | "declined" | "expired" | "resolved" | "disputed" | "void";
            /** @enum {string} */
            mySide: "challenger" | "target";
            challenger: components["schemas"]["Party"];
            target: components["schemas"]["Party"];
            /** Format: date-time */
            acceptBy: string;
            raceBy: string | null;
            winner: ("challenger" | "target") | null;
            timeline: {
                /** @enum {string} */
                step: "created" | "accepted" | "declined" | "expired" | "resolved" | "forfeited" | "disputed" | "upheld" | "pieceInvalidated" | "void";
                /** Format: date-time */
                at: string;
            }[];
            disputeBy: string | null;
            dispute: components["schemas"]["Dispute"] | null;
            myResults: components["schemas"]["OwnResult"][];
        };
        DisputeCase: {
            /** Format: uuid */
            challengeId: string;
            ladder: components["schemas"]["LadderSummary"];
            challenger: {
                name: string;
                result: components["schemas"]["JudgedResult"] | null;
            };
            target: {
                name: string;
                result: components["schemas"]["JudgedResult"] | null;
            };
            winner: ("challenger" | "target") | null;
            dispute: components["schemas"]["Dispute"];
        };
        Gym: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            myRole: "member" | "admin";
            isOwner: boolean;
            inviteCode: string | null;
            memberCount: number;
        };
        Roster: {
            members: {
                /** Format: uuid */
                memberId: string;
                name: string;
                /** @enum {string} */
                role: "member" | "admin";
                isOwner: boolean;
                isMe: boolean;
                /** Format: date-time */
                joinedAt: string;
            }[];
            removed: {
                /** Format: uuid */
                memberId: string;
                name: string;
                /** Format: date-time */
                removedAt: string;
            }[];
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "challengeReceived" | "challengeAccepted" | "challengeDeclined" | "challengeExpired" | "challengeResolved" | "challengeDisputed" | "challengeVoid" | "weighInApproved" | "weighInRejected";
            /** Format: date-time */
            createdAt: string;
            challenge: {
                /** Format: uuid */
                id: string;
                opponentName: string;
                ladder: components["schemas"]["LadderSummary"];
            } | null;
        };
        Inbox: {
            notifications: components["schemas"]["Notification"][];
            waitingOnMe: number;
            toJudge: {
                /** @enum {string} */
                kind: "weighIns" | "disputes";
                gymId: string | null;
                count: number;
            }[];
        };
        Profile: {
            /** Format: uuid */
            id: string;
            displayName: string;
            alias: string;
            ptwAlias: string;
            nextAliasDrawAt: string | null;
            birthYear: number;
            /** @enum {string} */
            ageGroup: "under19" | "19-29" | "30-39" | "40-49" | "50-59" | "60-69" | "70+";
            /** @enum {string} */
            sexCategory: "men" | "women" | "open";
            showPublicName: boolean;
            /** @enum {string} */
            role: "athlete" | "reviewer";
        };
        Me: {
            accountId: string;
            email: string;
            profile: components["schemas"]["Profile"] | null;
        };
        OwnWeighIn: {
            /** Format: uuid */
            id: string;
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            weightKg: number;
            /** @enum {string} */
            state: "submitted" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            submittedAt: string;
            reviewedAt: string | null;
            expiresAt: string | null;
            reason: string | null;
            hasPhoto: boolean;
            openings: {
                by: string;
                /** Format: date-time */
                at: string;
            }[];
        };
        WeighInScope: {
            gym: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            readers: string[];
            validUntil: string | null;
            isWaiting: boolean;
        };
        QueuedWeighIn: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            state: "submitted" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            submittedAt: string;
            expiresAt: string | null;
            nextRaceBy: string | null;
        };
        DayCode: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        Evidence: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            state: "submitted" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            submittedAt: string;
            expiresAt: string | null;
            nextRaceBy: string | null;
            weightKg: number;
            dayCode: string;
            changeKg: number | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;

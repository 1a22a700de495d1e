// Generated from server/openapi.json. Do not edit.
export const limits = {
  "ApplicationCreate": {
    "message": {
      "max": 1000
    }
  },
  "CallConfirmation": {
    "location": {
      "max": 200
    }
  },
  "Credentials": {
    "email": {
      "max": 254
    },
    "password": {
      "min": 1
    }
  },
  "DocumentCreate": {
    "name": {
      "min": 1,
      "max": 255
    }
  },
  "EmailChange": {
    "current_password": {
      "min": 1
    },
    "email": {
      "max": 254
    }
  },
  "EmailVerification": {
    "code": {
      "max": 40
    }
  },
  "GalleryPhotoCreate": {
    "caption": {
      "max": 140
    }
  },
  "GalleryPhotoUpdate": {
    "caption": {
      "max": 140
    },
    "sort_index": {
      "min": 0,
      "max": 29
    }
  },
  "InviteAcceptance": {
    "role_label": {
      "min": 1,
      "max": 60
    },
    "phone": {
      "max": 40
    }
  },
  "ManualProjectCreate": {
    "title": {
      "min": 1,
      "max": 80
    },
    "year": {
      "min": 1900,
      "max": 2100
    },
    "role": {
      "min": 1,
      "max": 60
    }
  },
  "ManualProjectUpdate": {
    "title": {
      "min": 1,
      "max": 80
    },
    "year": {
      "min": 1900,
      "max": 2100
    },
    "role": {
      "min": 1,
      "max": 60
    }
  },
  "MatchPreferences": {
    "trades": {
      "max": 77
    },
    "regions": {
      "max": 41
    },
    "genres": {
      "max": 7
    }
  },
  "MatchPreferencesUpdate": {
    "trades": {
      "max": 77
    },
    "regions": {
      "max": 41
    },
    "genres": {
      "max": 7
    }
  },
  "MemberUpdate": {
    "role_label": {
      "min": 1,
      "max": 60
    }
  },
  "NotificationPreferences": {
    "disabled_types": {
      "max": 6
    }
  },
  "OwnProfile": {
    "photos": {
      "max": 30
    }
  },
  "PasswordChange": {
    "current_password": {
      "min": 1
    },
    "new_password": {
      "min": 8
    }
  },
  "PasswordConfirmation": {
    "current_password": {
      "min": 1
    }
  },
  "PasswordReset": {
    "email": {
      "max": 254
    },
    "code": {
      "max": 40
    },
    "new_password": {
      "min": 8
    }
  },
  "PasswordResetCodeRequest": {
    "email": {
      "max": 254
    }
  },
  "PositionCreate": {
    "title": {
      "min": 2,
      "max": 80
    },
    "description": {
      "max": 2000
    },
    "day_rate": {
      "max": 40
    },
    "headcount": {
      "min": 1,
      "max": 50
    }
  },
  "PositionUpdate": {
    "title": {
      "min": 2,
      "max": 80
    },
    "description": {
      "max": 2000
    },
    "day_rate": {
      "max": 40
    },
    "headcount": {
      "min": 1,
      "max": 50
    }
  },
  "Profile": {
    "photos": {
      "max": 30
    }
  },
  "ProfileSetup": {
    "display_name": {
      "min": 2,
      "max": 60
    },
    "trades": {
      "min": 1,
      "max": 5
    },
    "city": {
      "max": 80
    },
    "bio": {
      "max": 500
    },
    "phone": {
      "max": 40
    }
  },
  "ProfileUpdate": {
    "display_name": {
      "min": 2,
      "max": 60
    },
    "trades": {
      "min": 1,
      "max": 5
    },
    "city": {
      "max": 80
    },
    "bio": {
      "max": 500
    },
    "phone": {
      "max": 40
    },
    "demo_reel_url": {
      "max": 1000
    }
  },
  "RefreshRequest": {
    "refresh_token": {
      "max": 1000
    }
  },
  "Registration": {
    "email": {
      "max": 254
    },
    "password": {
      "min": 8
    }
  },
  "ReportCreate": {
    "details": {
      "max": 1000
    }
  },
  "ScheduleEntryCreate": {
    "location": {
      "max": 200
    },
    "note": {
      "max": 500
    },
    "member_ids": {
      "min": 1,
      "max": 500
    }
  },
  "ScheduleEntryUpdate": {
    "location": {
      "max": 200
    },
    "note": {
      "max": 500
    },
    "member_ids": {
      "min": 1,
      "max": 500
    }
  },
  "ShootCreate": {
    "title": {
      "min": 2,
      "max": 80
    },
    "description": {
      "max": 3000
    },
    "location_city": {
      "min": 1,
      "max": 80
    },
    "safety_note": {
      "max": 1000
    },
    "nearest_hospital": {
      "max": 200
    }
  },
  "ShootUpdate": {
    "title": {
      "min": 2,
      "max": 80
    },
    "description": {
      "max": 3000
    },
    "location_city": {
      "min": 1,
      "max": 80
    },
    "safety_note": {
      "max": 1000
    },
    "nearest_hospital": {
      "max": 200
    }
  },
  "FileUpload": {
    "file": {
      "max": 26214400
    }
  }
} as const;
